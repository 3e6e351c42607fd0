// A closed page can't run, and an open one needs no help.
export function defineBackgroundWork(): void {}

export function setBackgroundWork(): void {}
