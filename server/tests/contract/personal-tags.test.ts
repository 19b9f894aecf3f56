import { beforeEach, expect, it } from 'vitest';

import {
  createId,
  createLink,
  createStory,
  createTag,
  createTombstone,
  TAG_ID,
} from '../support/changes';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

const SECOND_ID = createId(2);
const THIRD_ID = createId(3);

describeContract('personal tags', (server) => {
  let phone, tablet;
  const pullLinkedTagIds = async () =>
    (await tablet.pullType('storyTag')).map((link) => link.personalTagId);
  const renameTag = (oldId, newId, updatedAt) =>
    phone.push(
      createTombstone(createTag(oldId), updatedAt, { replacedBy: newId }),
      createTag(newId, 'renamed', updatedAt),
    );

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
    await phone.push(createStory(), createTag());
  });

  it('removes a tag from a story and adds it again', async () => {
    await phone.push(createLink());
    await tablet.push(createTombstone(createLink(), 10));
    expect(await pullLinkedTagIds()).toEqual([]);
    await phone.push(createLink(TAG_ID, 11));
    expect(await pullLinkedTagIds()).toEqual([TAG_ID]);
  });

  it('takes the later spelling of a name', async () => {
    await tablet.push(createTag(TAG_ID, 'Comfort Read', 10));
    expect(await phone.pullType('personalTag')).toMatchObject([
      { name: { value: 'Comfort Read' } },
    ]);
  });

  it('moves a link that the renaming device had not seen', async () => {
    await tablet.push(createLink());
    await renameTag(TAG_ID, SECOND_ID, 10);
    expect(await pullLinkedTagIds()).toEqual([SECOND_ID]);
    expect(await tablet.pullType('personalTag')).toMatchObject([{ id: SECOND_ID }]);
  });

  it('moves a link that arrives after two renames, and returns its new tag', async () => {
    await renameTag(TAG_ID, SECOND_ID, 10);
    await renameTag(SECOND_ID, THIRD_ID, 11);
    const { body } = await tablet.push(createLink(TAG_ID, 20));
    expect(await pullLinkedTagIds()).toEqual([THIRD_ID]);
    expect(body.records[0]).toMatchObject({ type: 'personalTag', id: THIRD_ID });
  });

  it('moves an unseen link through two renames in one batch', async () => {
    await tablet.push(createLink());
    await phone.push(
      createTombstone(createTag(TAG_ID), 10, { replacedBy: SECOND_ID }),
      createTombstone(createTag(SECOND_ID), 11, { replacedBy: THIRD_ID }),
      createTag(THIRD_ID, 'renamed', 11),
    );
    expect(await pullLinkedTagIds()).toEqual([THIRD_ID]);
  });

  it('leaves one link when two tags of a story are merged', async () => {
    await phone.push(createLink(), createTag(SECOND_ID, 'other'), createLink(SECOND_ID));
    await renameTag(TAG_ID, SECOND_ID, 10);
    expect(await pullLinkedTagIds()).toEqual([SECOND_ID]);
  });

  it('keeps an unseen link when a tag is renamed and renamed back', async () => {
    await tablet.push(createLink());
    await renameTag(TAG_ID, SECOND_ID, 10);
    await renameTag(SECOND_ID, TAG_ID, 11);
    expect(await pullLinkedTagIds()).toEqual([TAG_ID]);
  });

  it('keeps one tag and its links when two devices merge two tags into each other', async () => {
    await phone.push(createLink(), createTag(SECOND_ID, 'other'));
    await phone.push(createTombstone(createTag(TAG_ID), 10, { replacedBy: SECOND_ID }));
    await tablet.push(createTombstone(createTag(SECOND_ID), 11, { replacedBy: TAG_ID }));
    expect(await pullLinkedTagIds()).toEqual([SECOND_ID]);
  });

  it('removes the links of a deleted tag, including those that arrive late', async () => {
    await phone.push(createLink(), createTombstone(createTag(), 10));
    await tablet.push(createLink(TAG_ID, 5));
    expect(await pullLinkedTagIds()).toEqual([]);
  });

  it('keeps a link that was made after a deletion which arrives late', async () => {
    await tablet.push(createLink(TAG_ID, 20));
    await phone.push(createTombstone(createTag(), 10));
    expect(await pullLinkedTagIds()).toEqual([TAG_ID]);
    expect(await phone.pullType('personalTag')).toHaveLength(1);
  });

  it('restores a deleted tag that another device used afterwards', async () => {
    await phone.push(createTombstone(createTag(), 10));
    await tablet.push(createLink(TAG_ID, 20));
    expect(await pullLinkedTagIds()).toEqual([TAG_ID]);
    expect(await phone.pullType('personalTag')).toMatchObject([
      { name: { value: 'comfort read' } },
    ]);
  });
});
