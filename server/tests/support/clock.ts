/** A Wednesday. */
export const START_TIME = Date.parse('2027-03-17T12:00:00Z');
export const FUTURE_TIME = Date.parse('2099-01-01T00:00:00Z');

/** The time of every server in one test file. */
export const clock = { now: START_TIME };
export const getTime = () => clock.now;
