const { xoroshiro128plus } = require('pure-rand/generator/xoroshiro128plus');
const { uniformInt } = require('pure-rand/distribution/uniformInt');

function seeded(seed) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start out alike.
  generator.jump();
  const between = (least, most) => uniformInt(generator, least, most);
  const pick = (list) => (list.length > 0 ? list[between(0, list.length - 1)] : undefined);
  return {
    between,
    pick,
    weighted: (choices) => pick(choices.flatMap(([weight, choice]) => Array(weight).fill(choice))),
  };
}

/** A simulation is quick by default. The long run, and `npm run simulate`, multiply its seeds. */
const seedCount = (quick) => quick * Number(process.env.SEED_FACTOR ?? 1);

/** Runs seeds in order until one goes wrong, and says how. Null if none does. */
async function firstFailure(simulate, seeds) {
  for (let seed = 1; seed <= seeds; seed++) {
    const fault = await simulate(seed);
    if (fault) return `Seed ${seed}: ${fault}`;
  }
  return null;
}

module.exports = { seeded, seedCount, firstFailure };
