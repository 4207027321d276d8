import {
  allPathwaysSwitched,
  pathwayToggled,
  referenceBannerDismissed,
  seeThroughRestored,
  seeThroughSlice,
  seeThroughToggled,
} from './seeThroughSlice';

const SAVED_STATE = { isEnabled: true, skinOpacity: 40, organIds: ['lung'], pathwayIds: ['LU'] };

function applyActions(...actions) {
  return actions.reduce(seeThroughSlice.reducer, seeThroughSlice.getInitialState());
}

test('restores a saved view', () => {
  expect(applyActions(seeThroughRestored(SAVED_STATE))).toMatchObject(SAVED_STATE);
});

test('keeps the pathway selection while the mode is off', () => {
  expect(
    applyActions(seeThroughToggled(), pathwayToggled('LU'), seeThroughToggled()),
  ).toMatchObject({ isEnabled: false, pathwayIds: ['LU'] });
});

describe('referenceBannerStatus', () => {
  test.each([
    ['pending', 'no pathway is on', [seeThroughToggled()]],
    ['pending', 'the mode is off', [pathwayToggled('LU')]],
    ['visible', 'one pathway is turned on', [seeThroughToggled(), pathwayToggled('LU')]],
    ['visible', 'all pathways are turned on', [seeThroughToggled(), allPathwaysSwitched(true)]],
    ['visible', 'a saved view has a pathway', [seeThroughRestored(SAVED_STATE)]],
    [
      'dismissed',
      'the mode is turned off and on again',
      [seeThroughRestored(SAVED_STATE), seeThroughToggled(), seeThroughToggled()],
    ],
    [
      'dismissed',
      'another pathway is turned on after dismissal',
      [seeThroughRestored(SAVED_STATE), referenceBannerDismissed(), pathwayToggled('KI')],
    ],
  ])('is %s when %s', (expected, _condition, actions) => {
    expect(applyActions(...actions).referenceBannerStatus).toBe(expected);
  });
});
