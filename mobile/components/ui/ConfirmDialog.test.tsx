import { fireEvent, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from './ConfirmDialog';

test.each([
  ['Erase', 1, 0],
  ['Cancel', 0, 1],
  ['Close', 0, 1],
])('"%s" gives its own answer alone', (name, confirms, cancels) => {
  const answers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<ConfirmDialog destructive title="Erase everything?" message="For good." confirmLabel="Erase" {...answers} />);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(answers.onConfirm).toHaveBeenCalledTimes(confirms);
  expect(answers.onCancel).toHaveBeenCalledTimes(cancels);
});
