import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  AppText,
  Avatar,
  Banner,
  Button,
  FormTextField,
  parseIconName,
  Sheet,
  showToast,
  SwitchRow,
  TextField,
  UiProvider,
  useConfirm,
} from '@/components/ui';

async function renderUi(element) {
  await render(<UiProvider>{element}</UiProvider>);
  return userEvent.setup();
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('Button', () => {
  test('ignores presses while loading', async () => {
    const onPress = jest.fn();
    const user = await renderUi(<Button label="Save" isLoading onPress={onPress} />);
    await user.press(getButton('Save'));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  test('counts code points', async () => {
    await renderUi(<TextField label="Name" value="🍕🍝a" characterLimit={80} />);
    expect(screen.getByText('3/80')).toBeOnTheScreen();
  });

  test('reveals a password', async () => {
    const user = await renderUi(<TextField label="Password" value="secret" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await user.press(getButton('Show password'));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('keeps the keyboard up when its return key leads to the next field', async () => {
    await renderUi(<TextField label="Name" enterKeyHint="next" />);
    expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
  });

  test('announces its error', async () => {
    await renderUi(<TextField label="Email" error="Email required" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Email required');
  });

  test('shows the error of its form field', async () => {
    function Form() {
      const { control, setError } = useForm({ defaultValues: { name: '' } });
      return (
        <>
          <FormTextField control={control} name="name" label="Name" />
          <Button label="Save" onPress={() => setError('name', { message: 'Name required' })} />
        </>
      );
    }
    const user = await renderUi(<Form />);
    await user.press(getButton('Save'));
    expect(screen.getByRole('alert')).toHaveTextContent('Name required');
  });
});

describe('Banner', () => {
  test('announces an error', async () => {
    await renderUi(<Banner variant="error" message="Not saved" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not saved');
  });
});

describe('SwitchRow', () => {
  test('names the switch through the prop that the native view reads', async () => {
    await renderUi(<SwitchRow title="Like-ins" isChecked onChange={() => {}} />);
    expect(screen.getByLabelText('Like-ins')).toHaveProp('accessibilityLabel', 'Like-ins');
  });
});

describe('Avatar', () => {
  test.each([
    ['  marco  de rossi', 'MD'],
    ['🍕 Fan', '🍕F'],
  ])('abbreviates "%s" to %s', async (displayName, initials) => {
    await renderUi(<Avatar user={{ id: 'user', displayName }} size={64} />);
    expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('parseIconName', () => {
  test.each(['no-such-icon', 'constructor'])('substitutes a pin for "%s"', (name) => {
    expect(parseIconName(name)).toBe('map-marker');
  });
});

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
    const user = await renderUi(<DeleteButton onResult={onResult} />);
    await user.press(getButton('Delete'));
    await user.press(getButton(buttonName));
    expect(onResult).toHaveBeenCalledWith(expectedResult);
  });
});

describe('Sheet', () => {
  function OpenSheet({ hasUnsavedInput = false }) {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet
        title="Note"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        hasUnsavedInput={hasUnsavedInput}
      >
        <AppText>Content</AppText>
      </Sheet>
    );
  }

  test('dismisses the keyboard when it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await renderUi(<OpenSheet />);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('unmounts its content after closing', async () => {
    const user = await renderUi(<OpenSheet />);
    await user.press(getButton('Close'));
    await waitFor(() =>
      expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull(),
    );
  });

  test('stays open when the user keeps unsaved input', async () => {
    const user = await renderUi(<OpenSheet hasUnsavedInput />);
    await user.press(getButton('Close'));
    await user.press(getButton('Keep editing'));
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  test('runs the action and hides the toast', async () => {
    const onPress = jest.fn();
    const options = { message: 'Removed', action: { label: 'Undo', onPress } };
    const user = await renderUi(<Button label="Remove" onPress={() => showToast(options)} />);
    await user.press(getButton('Remove'));
    await user.press(getButton('Undo'));
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Removed')).toBeNull();
  });
});
