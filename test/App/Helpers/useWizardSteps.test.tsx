import {NavigationContext} from '@react-navigation/native';
import {act, renderHook} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {useWizardSteps} from '../../../App/Helpers/useWizardSteps';

test("Android's back button shows the previous step, and leaves the first step or a covered wizard to navigation", () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return {remove: () => handlers.delete(handler)};
  });
  const pressBack = () => [...handlers].some(handler => handler());
  const navigation = {isFocused: jest.fn(() => true)};
  const {result} = renderHook(() => useWizardSteps(['first', 'second', 'third']), {
    wrapper: ({children}) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  act(() => result.current.showNextStep());
  act(() => result.current.showNextStep());

  navigation.isFocused.mockReturnValueOnce(false);
  expect(pressBack()).toBe(false);
  for (const expectedStep of ['second', 'first']) {
    act(() => expect(pressBack()).toBe(true));
    expect(result.current.step).toBe(expectedStep);
  }
  expect(pressBack()).toBe(false);
});
