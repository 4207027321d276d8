import { createSlice } from '@reduxjs/toolkit';
import { ORGAN_IDS, PATHWAY_IDS, SOLID_ORGAN_IDS } from '../domain/anatomy';
import { toggleItem } from './toggleItem';

export const SKIN_OPACITY_RANGE = { min: 0, max: 100 };

/** Moves the banner from 'pending' to 'visible' to 'dismissed'. The slice is not persisted. */
function advanceReferenceBanner(state) {
  const arePathwaysVisible = state.isEnabled && state.pathwayIds.length > 0;
  if (arePathwaysVisible && state.referenceBannerStatus === 'pending') {
    state.referenceBannerStatus = 'visible';
  } else if (!arePathwaysVisible && state.referenceBannerStatus === 'visible') {
    state.referenceBannerStatus = 'dismissed';
  }
}

export const seeThroughSlice = createSlice({
  name: 'seeThrough',
  initialState: {
    isEnabled: false,
    skinOpacity: 15,
    organIds: SOLID_ORGAN_IDS,
    pathwayIds: [],
    referenceBannerStatus: 'pending',
  },
  reducers: {
    seeThroughToggled(state) {
      state.isEnabled = !state.isEnabled;
      advanceReferenceBanner(state);
    },
    seeThroughRestored(state, { payload: { isEnabled, skinOpacity, organIds, pathwayIds } }) {
      Object.assign(state, { isEnabled, skinOpacity, organIds, pathwayIds });
      advanceReferenceBanner(state);
    },
    skinOpacityChanged(state, { payload: skinOpacity }) {
      state.skinOpacity = skinOpacity;
    },
    organToggled(state, { payload: organId }) {
      state.organIds = toggleItem(state.organIds, organId);
    },
    allOrgansSwitched(state, { payload: areVisible }) {
      state.organIds = areVisible ? ORGAN_IDS : [];
    },
    pathwayToggled(state, { payload: pathwayId }) {
      state.pathwayIds = toggleItem(state.pathwayIds, pathwayId);
      advanceReferenceBanner(state);
    },
    allPathwaysSwitched(state, { payload: areVisible }) {
      state.pathwayIds = areVisible ? PATHWAY_IDS : [];
      advanceReferenceBanner(state);
    },
    referenceBannerDismissed(state) {
      state.referenceBannerStatus = 'dismissed';
    },
  },
});

export const {
  allOrgansSwitched,
  allPathwaysSwitched,
  organToggled,
  pathwayToggled,
  referenceBannerDismissed,
  seeThroughRestored,
  seeThroughToggled,
  skinOpacityChanged,
} = seeThroughSlice.actions;
