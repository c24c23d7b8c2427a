import {create} from 'zustand';
import type {Fix} from '@/domain/track/records';
import type {Suggestion} from '@/domain/track/visits';
import type {
  FixSource,
  LocationPermission,
} from '@/shared/platform/locationContract';

interface TrackState {
  /** Null until the system has answered. */
  permission: LocationPermission | null;
  /** The driver has read the explanation and seen the system's prompts. */
  prompted: boolean;
  /** The latest accurate fix, while tracking runs. */
  latestFix: Fix | null;
  suggestion: Suggestion | null;
  /** In the demo, a made-up drive that stands in for the device's location. */
  demoDrive: FixSource | null;
}

export const useTrack = create<TrackState>(() => ({
  permission: null,
  prompted: false,
  latestFix: null,
  suggestion: null,
  demoDrive: null,
}));
