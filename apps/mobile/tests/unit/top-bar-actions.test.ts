import { partitionActions } from '../../src/features/reader/bars/top-bar-actions';

const [low, high, middle] = [{ priority: 1 }, { priority: 3 }, { priority: 2 }];

it('needs no menu when every action has a slot', () => {
  expect(partitionActions([low, high, middle], 3)).toEqual({
    barActions: [low, high, middle],
    menuActions: [],
  });
});

it('gives the menu button a slot, and moves the lowest priorities into the menu', () => {
  expect(partitionActions([low, high, middle], 2)).toEqual({
    barActions: [high],
    menuActions: [low, middle],
  });
});
