import type { UnitGeometry } from '@salname/dataset/geometry/unitGeometry';
import { useFocusEffect, useLocalSearchParams, useNavigation } from 'expo-router';
import { type Dispatch, useCallback, useEffect, useReducer, useState } from 'react';

import { useGeometryLoader } from '@/hooks/useGeometry';
import { useServices } from '@/services/services';

import { getBackAction, INITIAL_MAP_STATE, type MapAction, type MapState, reduceMapState } from './model/mapState';
import { findDistrictNearMe } from './model/nearMe';
import { useSelectionGeometry } from './queries';
import { useLoadFailureToast } from './useLoadFailureToast';

export interface MapController extends MapState {
  /** Null without a selection and for a unit without geometry. It trails `selectedId` while it loads. */
  selection: UnitGeometry | null;
  /** False while `selection` loads, and after it failed to. */
  isSelectionLoaded: boolean;
  isLocating: boolean;
  dispatch: Dispatch<MapAction>;
  locateUser: () => Promise<void>;
}

/** `/?unit=<id>` is a command: the parameter is cleared, so that the same link works again later. */
function useUnitParameter(dispatch: Dispatch<MapAction>): void {
  const { unit } = useLocalSearchParams<{ unit?: string | string[] }>();
  const navigation = useNavigation<{ setParams(parameters: { unit: undefined }): void }>();
  const unitId = Array.isArray(unit) ? unit[0] : unit;
  useEffect(() => {
    if (!unitId) return;
    dispatch({ type: 'frameUnit', unitId });
    navigation.setParams({ unit: undefined });
  }, [dispatch, navigation, unitId]);
}

function useBackAction(state: MapState, provinceId: string | null, dispatch: Dispatch<MapAction>): void {
  const { backButton } = useServices();
  useFocusEffect(
    useCallback(
      () =>
        backButton.subscribe(() => {
          const action = getBackAction(state, provinceId);
          if (action) dispatch(action);
          return action !== null;
        }),
      [backButton, dispatch, provinceId, state],
    ),
  );
}

export function useMapState(): MapController {
  const { location } = useServices();
  const loadGeometry = useGeometryLoader();
  const [state, dispatch] = useReducer(reduceMapState, INITIAL_MAP_STATE);
  const [isLocating, setIsLocating] = useState(false);
  const selectionQuery = useSelectionGeometry(state.selectedId);
  const selection = (state.selectedId !== null && selectionQuery.data) || null;

  useLoadFailureToast(selectionQuery);
  useUnitParameter(dispatch);
  useBackAction(state, selection?.province.id ?? null, dispatch);

  async function locateUser(): Promise<void> {
    dispatch({ type: 'dismissFailure' });
    setIsLocating(true);
    dispatch({ type: 'finishNearMe', result: await findDistrictNearMe(location, loadGeometry) });
    setIsLocating(false);
  }

  return {
    ...state,
    selection,
    isSelectionLoaded: selectionQuery.isSuccess && !selectionQuery.isPlaceholderData,
    isLocating,
    dispatch,
    locateUser,
  };
}
