export function ShareToMapCheckbox(_props: {isChecked: boolean; onChange(isChecked: boolean): void}) {
  return null;
}
