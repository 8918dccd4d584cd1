import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useOpenFeed } from '../../hooks/useOpenFeed';
import { useServices } from '../../hooks/useServices';
import { useFeedPreviewQuery } from '../../queries/feedQueries';
import { useCommand } from '../../queries/useCommand';
import type { Feed } from '../../types';
import { getUserMessage } from '../../utils/userError';
import { getSubscriptionLabels } from './getSubscriptionLabels';
import { SubscriptionSheet } from './SubscriptionSheet';

interface AddressFormProps {
  label: string;
  placeholder: string;
  hint: string;
  inputMode: 'url' | 'text';
  submitLabel: string;
}

/** Finds the feed at a typed address and previews it. Subscribing leaves the screen. */
export function AddressForm({ submitLabel, ...fieldProps }: AddressFormProps): ReactNode {
  const { notices } = useServices();
  const navigation = useNavigation();
  const openFeed = useOpenFeed();
  const [address, setAddress] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const preview = useFeedPreviewQuery(isSubmitted ? address : null);
  const { mutate: pasteAddress } = useCommand({
    mutationFn: () => getStringAsync(),
    onSuccess: changeAddress,
  });
  const fieldAction =
    address === ''
      ? { label: 'Paste', icon: ClipboardPaste, onPress: pasteAddress }
      : { label: 'Clear', icon: X, onPress: () => changeAddress('') };

  function changeAddress(text: string): void {
    setAddress(text);
    setIsSubmitted(false);
  }

  function submitAddress(): void {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (preview.isError) void preview.refetch();
  }

  function handleSubscription(feed: Feed): void {
    notices.showNotice(`${getSubscriptionLabels(feed).confirmation} ${feed.title}`);
    // Home lists no episodes, so a podcast opens its own screen instead of going back.
    if (feed.kind === 'podcast') openFeed(feed);
    else navigation.goBack();
  }

  return (
    <>
      <TextField
        {...fieldProps}
        value={address}
        onChangeText={changeAddress}
        onSubmitEditing={submitAddress}
        errorMessage={preview.error && getUserMessage(preview.error)}
        returnKeyType="go"
        autoCapitalize="none"
        autoCorrect={false}
        action={fieldAction}
      />
      <Button label={submitLabel} isLoading={preview.isFetching} onPress={submitAddress} />
      {preview.isSuccess && (
        <SubscriptionSheet
          target={{ address }}
          onSubscribed={handleSubscription}
          onClose={() => setIsSubmitted(false)}
        />
      )}
    </>
  );
}
