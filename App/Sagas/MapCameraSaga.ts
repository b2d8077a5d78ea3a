import {put, select} from 'typed-redux-saga';

import {computeCellId, getCellCentre} from '../../core/geo/cell';
import {getCountryCentre} from '../../core/geo/countryCentre';
import {areCamerasClose} from '../../core/geo/viewport';
import {i18n} from '../Localization';
import {selectLastView} from '../Stores/MapCache/Selectors';
import {setCamera, setLocating, setSelectedCell, setUserPosition} from '../Stores/NoiseMap/Actions';
import {selectCamera} from '../Stores/NoiseMap/Selectors';
import {openSystemSettings} from '../Stores/Permissions/Actions';
import {selectPermissionStatus} from '../Stores/Permissions/Selectors';
import {showToast} from '../Stores/Runtime/Actions';
import {getPositionFix} from './LocationSaga';
import {ensurePermission} from './PermissionSaga';
import {getDependencies} from './SagaContext';

const CITY_ZOOM = 13;
const NEIGHBOURHOOD_ZOOM = 14;
/** Adjacent cells have separate markers at every latitude. */
const CELL_ZOOM = 17;
/** In points. */
const MIN_PAN_DISTANCE = 48;

/** Returns whether a fix arrived. */
function* moveToUser() {
  const initialCamera = yield* select(selectCamera);
  yield* put(setLocating(true));
  try {
    const fix = yield* getPositionFix();
    if (!fix) return false;
    yield* put(setUserPosition({lat: fix.lat, lon: fix.lon}));
    const camera = yield* select(selectCamera);
    // A slow fix must not undo what the user has done meanwhile.
    if (camera && initialCamera && areCamerasClose(camera, initialCamera, MIN_PAN_DISTANCE)) {
      // Centring on the cell keeps the raw position out of tile and cell requests.
      const zoom = Math.max(camera.zoom, NEIGHBOURHOOD_ZOOM);
      yield* put(setCamera({...getCellCentre(computeCellId(fix)), zoom}));
    }
    return true;
  } finally {
    yield* put(setLocating(false));
  }
}

export function* moveToCell(cellId: string) {
  yield* put(setCamera({...getCellCentre(cellId), zoom: CELL_ZOOM}));
  yield* put(setSelectedCell(cellId));
}

/** On first opening: the user's position, else the last viewed area, else the country's default. */
export function* initialiseCamera() {
  if (yield* select(selectCamera)) return;
  const {deviceInfo} = yield* getDependencies();
  const lastView = yield* select(selectLastView);
  const centre = lastView ? getCellCentre(lastView.cellId) : getCountryCentre(deviceInfo.getCountryCode());
  yield* put(setCamera({...centre, zoom: lastView?.zoom ?? CITY_ZOOM}));
  if ((yield* select(selectPermissionStatus, 'location')) === 'granted') yield* moveToUser();
}

export function* requestUserPosition() {
  if (!(yield* ensurePermission('location'))) {
    yield* put(
      showToast({severity: 'info', message: i18n.t('map.locationRefused'), pressAction: openSystemSettings()}),
    );
  } else if (!(yield* moveToUser())) {
    yield* put(showToast({severity: 'error', message: i18n.t('map.locationUnavailable')}));
  }
}
