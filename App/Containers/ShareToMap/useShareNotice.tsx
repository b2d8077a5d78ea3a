import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {MapPoint} from '../../../core/contracts/map';
import {updateSettings} from '../../Stores/Settings/Actions';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {ShareNotice} from './ShareNotice';

/** `requestShare` calls `onShare`: the first time, only after the user has accepted `notice`. */
export function useShareNotice(onShare: () => void, point?: MapPoint) {
  const dispatch = useDispatch();
  const hasSeenNotice = useAppSelector(state => selectSettings(state).hasSeenShareNotice);
  const [isOpen, setOpen] = useState(false);

  function acceptNotice() {
    setOpen(false);
    dispatch(updateSettings({hasSeenShareNotice: true}));
    onShare();
  }

  return {
    requestShare: () => (hasSeenNotice ? onShare() : setOpen(true)),
    notice: isOpen && <ShareNotice point={point} onConfirm={acceptNotice} onCancel={() => setOpen(false)} />,
  };
}
