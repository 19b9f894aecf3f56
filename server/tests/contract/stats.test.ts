import { beforeEach, expect, it } from 'vitest';

import { createField, createId, createSession, createStory } from '../support/changes';
import { signInDevice } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('stats', (server) => {
  let phone;
  const getStats = async (query = 'range=week') =>
    (await phone.send('GET', `/stats?${query}`)).body;
  const createSessionAt = (isoTime, minutes, wordsRead) =>
    createSession(Date.parse(isoTime), minutes, wordsRead);
  const listReadingDays = ({ days }) => days.filter(({ minutes }) => minutes > 0);

  beforeEach(async () => {
    phone = await signInDevice(server);
    await server.setTier(phone.email, 'unlimited');
    await phone.push(
      createStory({ metadata: createField({ fandoms: ['Starfall', 'Glass Court'] }, 1) }),
    );
  });

  it('answers 402 to the free tier, even with a token issued to the unlimited tier', async () => {
    const tablet = await signInDevice(server, phone.email);
    await server.setTier(phone.email, 'free');
    expect(await tablet.send('GET', '/stats?range=week')).toMatchObject({
      status: 402,
      body: { error: 'payment_required' },
    });
  });

  it.each([
    ['week', 7, '2027-03-11'],
    ['month', 30, '2027-02-16'],
    ['year', 365, '2026-03-18'],
  ])('covers a %s with %i days from %s to today', async (range, dayCount, firstDate) => {
    const { days } = await getStats(`range=${range}&timeZone=America/Santiago`);
    expect(new Set(days.map(({ date }) => date)).size).toBe(dayCount);
    expect([days[0].date, days.at(-1).date]).toEqual([firstDate, '2027-03-17']);
  });

  it.each([
    ['America/Los_Angeles', '2027-03-15'],
    ['Asia/Kathmandu', '2027-03-16'],
  ])('counts a session in %s on %s', async (timeZone, date) => {
    await phone.push(createSessionAt('2027-03-16T03:00:00Z', 20));
    expect(listReadingDays(await getStats(`timeZone=${timeZone}`))).toEqual([
      { date, minutes: 20 },
    ]);
  });

  it('splits a session at local midnight after a change to daylight saving time', async () => {
    await phone.push(createSessionAt('2027-03-14T23:50:00-04:00', 30));
    expect(listReadingDays(await getStats('timeZone=America/New_York'))).toEqual([
      { date: '2027-03-14', minutes: 10 },
      { date: '2027-03-15', minutes: 20 },
    ]);
  });

  it('adds days into weeks that start on Monday', async () => {
    await phone.push(
      createSessionAt('2027-03-14T10:00:00Z', 10),
      createSessionAt('2027-03-15T10:00:00Z', 20),
      createSessionAt('2027-03-16T10:00:00Z', 30),
    );
    expect((await getStats()).weeks).toEqual([
      { startDate: '2027-03-08', minutes: 10 },
      { startDate: '2027-03-15', minutes: 50 },
    ]);
  });

  it('totals only the sessions in the range', async () => {
    await phone.push(
      createSessionAt('2027-03-01T10:00:00Z', 10, 100),
      createSessionAt('2027-03-16T10:00:00Z', 20, 200),
      createSessionAt('2099-01-01T10:00:00Z', 40, 400),
    );
    expect(await getStats()).toMatchObject({ minutes: 20, wordsRead: 200 });
  });

  it('counts the stories that were finished in the range', async () => {
    const createFinished = (index, date) =>
      createStory({
        id: createId(index),
        status: createField({ status: 'Finished', finishedAt: Date.parse(date) }, 1),
      });
    await phone.push(createFinished(1, '2027-03-16'), createFinished(2, '2027-03-01'));
    expect((await getStats()).storiesFinished).toBe(1);
  });

  it('ranks fandoms by minutes, counting a crossover for each', async () => {
    const storyId = createId(1);
    await phone.push(
      createSessionAt('2027-03-15T10:00:00Z', 20),
      createStory({ id: storyId, metadata: createField({ fandoms: ['Starfall'] }, 1) }),
      { ...createSessionAt('2027-03-16T10:00:00Z', 5), storyId },
    );
    expect((await getStats()).topFandoms).toEqual([
      { name: 'Starfall', minutes: 25 },
      { name: 'Glass Court', minutes: 20 },
    ]);
  });

  it("ranks a story's minutes under its latest fandoms", async () => {
    await phone.push(createSessionAt('2027-03-15T10:00:00Z', 20));
    await phone.push(createStory({ metadata: createField({ fandoms: ['Harbour Street'] }, 2) }));
    expect((await getStats()).topFandoms).toEqual([{ name: 'Harbour Street', minutes: 20 }]);
  });

  it.each(['range=decade', 'timeZone=Mars/Olympus'])('refuses %s', async (query) => {
    expect((await getStats(query)).error).toBe('invalid_request');
  });
});
