import { ApiFailure } from '../../src/api/client';
import { settle } from './fakeDevice';

/** Calls wait here until chance delivers, delays or loses each request and reply. */
export function createNetwork(chance) {
  const inFlight = [];
  const offline = () => new ApiFailure('offline');
  const network = {
    isPerfect: true,
    carry: (phone, send) =>
      new Promise((resolve, reject) => {
        if (network.isPerfect) return send().then(resolve, reject);
        if (phone.isAway) return reject(offline());
        const fail = () => reject(offline());
        const answer = (reply) =>
          inFlight.push(
            chance.weighted([
              [6, reply],
              [1, fail],
            ]),
          );
        const deliver = () =>
          send().then(
            (reply) => answer(() => resolve(reply)),
            (error) => answer(() => reject(error)),
          );
        const arriveAfterTimeout = () => {
          fail();
          inFlight.push(() => send().catch(() => {}));
        };
        inFlight.push(
          chance.weighted([
            [10, deliver],
            [1, fail],
            [1, arriveAfterTimeout],
          ]),
        );
      }),
    moveOne: () => inFlight.length > 0 && inFlight.splice(chance.between(0, inFlight.length - 1), 1)[0](),
    async drain() {
      while (inFlight.length > 0) await Promise.resolve(network.moveOne()).then(settle);
    },
  };
  return network;
}
