import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { TextButton, useCurrentModal } from '../../../components/ui';

interface Props {
  onPress: () => void;
}

/** Also closes the sheet that contains it. */
export function UnreadableMeterButton({ onPress }: Props): ReactElement {
  const { closeModal } = useCurrentModal();

  function handlePress(): void {
    onPress();
    closeModal();
  }

  return <TextButton icon={EyeOff} label="The meter is unreadable" onPress={handlePress} />;
}
