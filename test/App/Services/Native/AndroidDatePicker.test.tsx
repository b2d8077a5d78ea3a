import {render} from '@testing-library/react-native';

import {createAndroidDatePicker} from '../../../../App/Services/Native/AndroidDatePicker';

function renderPicker() {
  const dialog = {open: jest.fn(), dismiss: jest.fn()};
  const DatePicker = createAndroidDatePicker(dialog);
  const props = {mode: 'date', title: 'From', value: new Date(2026, 0, 5), onConfirm: jest.fn(), onDismiss: jest.fn()};
  const view = render(<DatePicker {...props} />);
  return {dialog, DatePicker, props, view, options: dialog.open.mock.lastCall[0]};
}

test('opens once across renders and reports one result to the latest callback', () => {
  const {dialog, DatePicker, props, view, options} = renderPicker();
  const handleConfirm = jest.fn();
  view.rerender(<DatePicker {...props} maximumDate={new Date()} onConfirm={handleConfirm} />);
  const pickedValue = new Date(2026, 0, 2);
  options.onValueChange({}, pickedValue);
  options.onDismiss();
  expect(dialog.open.mock.calls).toEqual([[expect.objectContaining({mode: 'date', value: props.value})]]);
  expect(handleConfirm.mock.calls).toEqual([[pickedValue]]);
  expect(props.onDismiss).not.toHaveBeenCalled();
});

test('reports a dialog that fails to open as dismissed', () => {
  const {props, options} = renderPicker();
  options.onError(new Error('no activity'));
  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();
});

test('closes the dialog on unmount without a callback', () => {
  const {dialog, props, view, options} = renderPicker();
  view.unmount();
  options.onDismiss();
  expect(dialog.dismiss).toHaveBeenCalledWith('date');
  expect(props.onDismiss).not.toHaveBeenCalled();
});
