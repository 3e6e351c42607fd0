const { execFileSync } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { connect } = require('node:net');
const { apiCalls } = require('./apiCalls');
const { aChore, homeRecords, wellUsed } = require('./records');

const MB = 2 ** 20;

const residentMb = (pid) => Number(execFileSync('ps', ['-o', 'rss=', '-p', pid])) / 1024;

/** Samples a process's memory until `work` is done. */
async function peakMbDuring(pid, work) {
  let peak = 0;
  const sampling = setInterval(() => (peak = Math.max(peak, residentMb(pid))), 100);
  await work().finally(() => clearInterval(sampling));
  return Math.max(peak, residentMb(pid));
}

function open(url, head) {
  const socket = connect(new URL(url).port, '127.0.0.1').on('error', () => {});
  socket.write(`${head}\r\nHost: localhost\r\n\r\n`);
  return socket;
}

/** Uploads that send all but their last byte. */
function stallUploads(url, code, count, bytes = 7 * MB) {
  const body = Buffer.alloc(bytes - 1, ' ');
  const head = `PUT /households/${code}/records HTTP/1.1\r\nContent-Type: application/json\r\nContent-Length: ${bytes}`;
  return Array.from({ length: count }, () => open(url, head)).map((socket) => (socket.write(body), socket));
}

/** Downloads that are never read. */
const stallDownloads = (url, code, count, encoding = 'identity') =>
  Array.from({ length: count }, () =>
    open(url, `GET /households/${code}/changes HTTP/1.1\r\nAccept-Encoding: ${encoding}`).pause(),
  );

const emoji = (count) => String.fromCodePoint(...[...randomBytes(count)].map((byte) => 0x1f400 + byte));

/** Shares a home of 21 MB, which is as large as use makes one. Returns its code, and a third of its chores. */
async function shareLargestHome(url) {
  const home = homeRecords({ Kitchen: [] });
  const { joinCode } = (await apiCalls(url).share(home)).body;
  let chores;
  for (let third = 0; third < 3; third++) {
    chores = Array.from({ length: 3333 }, () =>
      wellUsed(aChore({ roomId: home.rooms[0].id, name: emoji(60), note: emoji(200) })),
    );
    await apiCalls(url).push(joinCode, { chores });
  }
  return { code: joinCode, chores };
}

module.exports = { peakMbDuring, stallUploads, stallDownloads, shareLargestHome };
