import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText, Button, Sheet, showToast, UiProvider, useConfirm } from '@/components/ui';
import { pressButton, waitForSheetToClose } from '@test/interactions';

function renderUi(element) {
  return render(<UiProvider>{element}</UiProvider>);
}

function OpenSheet({ hasUnsavedInput = false, onOpened = () => {} }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet
      title="Note"
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onOpened={onOpened}
      hasUnsavedInput={hasUnsavedInput}
    >
      <AppText>Content</AppText>
    </Sheet>
  );
}

describe('useConfirm', () => {
  function DeleteButton({ onResult }) {
    const confirm = useConfirm();
    const options = { title: 'Delete it?', confirmLabel: 'Yes' };
    return <Button label="Delete" onPress={() => confirm(options).then(onResult)} />;
  }

  test.each([
    ['Yes', true],
    ['Cancel', false],
  ])('resolves after %s with %s', async (buttonName, expectedResult) => {
    const onResult = jest.fn();
    await renderUi(<DeleteButton onResult={onResult} />);
    await pressButton('Delete');
    await pressButton(buttonName);
    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });
});

describe('Sheet', () => {
  /** Reports snap point 0, which the library reaches only with a native layout. */
  async function finishEntryAnimation() {
    await fireEvent(screen.getByText('Content', { includeHiddenElements: true }), 'change', 0);
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }

  test('calls onOpened after the entry animation', async () => {
    const onOpened = jest.fn();
    await renderUi(<OpenSheet onOpened={onOpened} />);
    await finishEntryAnimation();
    expect(onOpened).toHaveBeenCalledTimes(1);
  });

  test('skips onOpened while a confirmation dialog is open', async () => {
    const onOpened = jest.fn();
    await renderUi(<OpenSheet hasUnsavedInput onOpened={onOpened} />);
    await pressButton('Close');
    await finishEntryAnimation();
    expect(onOpened).not.toHaveBeenCalled();
  });

  test('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderUi(<OpenSheet />);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('unmounts its content after closing', async () => {
    await renderUi(<OpenSheet />);
    await pressButton('Close');
    await waitFor(() =>
      expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('stays open when the user keeps unsaved input', async () => {
    await renderUi(<OpenSheet hasUnsavedInput />);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  function showUndoToast(onPress = () => {}) {
    return act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));
  }

  test('runs the action when it is pressed', async () => {
    const onPress = jest.fn();
    await renderUi(null);
    await showUndoToast(onPress);
    await pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('hides the toast when its action is pressed', async () => {
    await renderUi(null);
    await showUndoToast();
    await pressButton('Undo');
    expect(screen.queryByText('Removed')).toBeNull();
  });

  test('omits the action above a sheet', async () => {
    await renderUi(<OpenSheet />);
    await showUndoToast();
    expect(screen.getByText('Removed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('keeps the toast when the sheet below it closes', async () => {
    await renderUi(<OpenSheet />);
    await showUndoToast();
    await pressButton('Close');
    await waitForSheetToClose();
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('hides the toast when a sheet opens', async () => {
    await renderUi(null);
    await showUndoToast();
    await screen.rerender(
      <UiProvider>
        <OpenSheet />
      </UiProvider>,
    );
    expect(screen.queryByText('Removed')).toBeNull();
  });

  test('removes the toast when resetKey changes', async () => {
    await render(<UiProvider resetKey="signedIn" />);
    await showUndoToast();
    await screen.rerender(<UiProvider resetKey="signedOut" />);
    expect(screen.queryByText('Removed')).toBeNull();
  });
});
