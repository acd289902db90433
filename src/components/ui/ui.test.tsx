import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  AppText,
  Avatar,
  Button,
  FormTextField,
  parseIconName,
  Sheet,
  showToast,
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
  it('ignores presses while loading', async () => {
    const onPress = jest.fn();
    const user = await renderUi(<Button label="Save" isLoading onPress={onPress} />);
    await user.press(getButton('Save'));
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('counts code points', async () => {
    await renderUi(<TextField label="Name" value="🍕🍝a" characterLimit={80} />);
    expect(screen.getByText('3/80')).toBeOnTheScreen();
  });

  it('reveals a password', async () => {
    const user = await renderUi(<TextField label="Password" value="secret" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
    await user.press(getButton('Show password'));
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  it('shows the error of its form field', async () => {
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

describe('Avatar', () => {
  it.each([
    ['  marco  de rossi', 'MD'],
    ['🍕 Fan', '🍕F'],
  ])('abbreviates "%s" to %s', async (displayName, initials) => {
    await renderUi(<Avatar user={{ id: 'user', displayName }} size={64} />);
    expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('parseIconName', () => {
  it.each(['no-such-icon', 'constructor'])('substitutes a pin for "%s"', (name) => {
    expect(parseIconName(name)).toBe('map-marker');
  });
});

describe('useConfirm', () => {
  function DeleteButton({ onResult }) {
    const confirm = useConfirm();
    const options = { title: 'Delete it?', confirmLabel: 'Yes' };
    return <Button label="Delete" onPress={() => confirm(options).then(onResult)} />;
  }

  it.each([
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

  it('unmounts its content after closing', async () => {
    const user = await renderUi(<OpenSheet />);
    await user.press(getButton('Close'));
    await waitFor(() =>
      expect(screen.queryByText('Content', { includeHiddenElements: true })).toBeNull(),
    );
  });

  it('stays open when the user keeps unsaved input', async () => {
    const user = await renderUi(<OpenSheet hasUnsavedInput />);
    await user.press(getButton('Close'));
    await user.press(getButton('Keep editing'));
    expect(screen.getByText('Content')).toBeOnTheScreen();
  });
});

describe('showToast', () => {
  it('runs the action and hides the toast', async () => {
    const onPress = jest.fn();
    const options = { message: 'Removed', action: { label: 'Undo', onPress } };
    const user = await renderUi(<Button label="Remove" onPress={() => showToast(options)} />);
    await user.press(getButton('Remove'));
    await user.press(getButton('Undo'));
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Removed')).toBeNull();
  });
});
