import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Sizes, usePalette} from '../Theme';
import {clamp} from '../../core/clamp';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface AppSliderProps {
  label: string;
  value: number;
  /** What a screen reader says for `value`. */
  valueText: string;
  minimumValue: number;
  maximumValue: number;
  step: number;
  /** The change per screen reader gesture. Defaults to `step`. */
  accessibilityStep?: number;
  isDisabled?: boolean;
  /** Receives the value under the finger, and null when the drag ends. */
  onDrag?(value: number | null): void;
  onChange(value: number): void;
}

export function AppSlider(props: AppSliderProps) {
  const {value, minimumValue, maximumValue, step, accessibilityStep = step, isDisabled, onDrag, onChange} = props;
  const palette = usePalette();
  // A `value` that changes during a drag would move the thumb, so the slider keeps the one that the drag began with.
  const [dragOrigin, setDragOrigin] = useState<number | null>(null);
  const activeColour = isDisabled ? palette.inputBorder : palette.link;
  // Accessibility values must be integers, and the library treats a value of 0 as unset, so both count steps.
  const maxStepIndex = Math.ceil((maximumValue - minimumValue) / step);
  const stepIndex = Math.round((value - minimumValue) / step);
  const clampValue = (nextValue: number) => clamp(nextValue, minimumValue, maximumValue);

  return (
    <View
      accessible
      role="slider"
      aria-label={props.label}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={maxStepIndex}
      aria-valuenow={stepIndex}
      aria-valuetext={props.valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({nativeEvent: {actionName}}) => {
        if (!isDisabled) onChange(clampValue(value + (actionName === 'increment' ? 1 : -1) * accessibilityStep));
      }}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          style={styles.slider}
          disabled={isDisabled}
          value={dragOrigin ?? stepIndex}
          maximumValue={maxStepIndex}
          step={1}
          thumbTintColor={activeColour}
          minimumTrackTintColor={activeColour}
          maximumTrackTintColor={palette.inputBorder}
          onSlidingStart={() => setDragOrigin(stepIndex)}
          onValueChange={index => dragOrigin !== null && onDrag?.(clampValue(minimumValue + index * step))}
          onSlidingComplete={index => {
            onChange(clampValue(minimumValue + index * step));
            setDragOrigin(null);
            onDrag?.(null);
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({slider: {height: Sizes.touchTarget}});
