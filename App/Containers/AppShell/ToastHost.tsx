import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {dismissToast} from '../../Stores/Runtime/Actions';
import {selectVisibleToast} from '../../Stores/Runtime/Selectors';
import {Toast} from '../../Components/Toast';

export function ToastHost() {
  const dispatch = useDispatch();
  const toast = useAppSelector(selectVisibleToast);
  if (!toast) return null;
  return (
    <Toast
      key={toast.id}
      severity={toast.severity}
      message={toast.message}
      onDismiss={() => dispatch(dismissToast(toast.id))}
      onPress={() => {
        dispatch(dismissToast(toast.id));
        if (toast.pressAction) dispatch(toast.pressAction);
      }}
    />
  );
}
