import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control named `name`, presses it and waits for its handler to finish. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for the field labelled `label` and replaces its text. */
export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
