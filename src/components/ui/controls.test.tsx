import { render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import {
  Avatar,
  Banner,
  Button,
  FormTextField,
  parseIconName,
  SwitchRow,
  TextField,
} from '@/components/ui';
import { pressButton } from '@test/interactions';

describe('Button', () => {
  test('ignores presses while loading', async () => {
    const onPress = jest.fn();
    await render(<Button label="Save" isLoading onPress={onPress} />);
    await pressButton('Save');
    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  test('counts code points', async () => {
    await render(<TextField label="Name" value="🍕🍝a" characterLimit={80} />);
    expect(screen.getByText('3/80')).toBeOnTheScreen();
  });

  test('masks a password', async () => {
    await render(<TextField label="Password" value="secret" isPassword />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  test('reveals a password on request', async () => {
    await render(<TextField label="Password" value="secret" isPassword />);
    await pressButton('Show password');
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });

  test('keeps the keyboard open when its return key focuses the next field', async () => {
    await render(<TextField label="Name" enterKeyHint="next" />);
    expect(screen.getByLabelText('Name')).toHaveProp('submitBehavior', 'submit');
  });

  test('announces its error', async () => {
    await render(<TextField label="Email" error="Email required" />);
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
    await render(<Form />);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Name required');
  });
});

describe('Banner', () => {
  test('announces an error', async () => {
    await render(<Banner variant="error" message="Not saved" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Not saved');
  });
});

describe('SwitchRow', () => {
  test('names the switch through the prop that the native view reads', async () => {
    await render(<SwitchRow title="Like-ins" isChecked onChange={() => {}} />);
    expect(screen.getByLabelText('Like-ins')).toHaveProp('accessibilityLabel', 'Like-ins');
  });
});

describe('Avatar', () => {
  test.each([
    ['  marco  de rossi', 'MD'],
    ['🍕 Fan', '🍕F'],
    ['山田 太郎', '山'],
  ])('abbreviates "%s" to %s', async (displayName, initials) => {
    await render(<Avatar user={{ id: 'user', displayName }} size={64} />);
    expect(screen.getByText(initials, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('parseIconName', () => {
  test.each(['no-such-icon', 'constructor'])('substitutes a pin for "%s"', (name) => {
    expect(parseIconName(name)).toBe('map-marker');
  });
});
