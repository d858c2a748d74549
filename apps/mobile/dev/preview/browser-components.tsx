import {useEffect, useState, type ReactElement} from 'react';
import {Image} from 'react-native';
import type {
  CachedImageProps,
  DatePickerProps,
  PlatformComponents,
  SignInButtonProps,
} from '../../src/platform/platform-components.ts';
import type {ImageLocator} from '../../src/platform/storage-services.ts';
import {Button} from '../../src/ui/button.tsx';

const objectUrlByUri = new Map<string, string>();

export async function clearImageCache(): Promise<void> {
  objectUrlByUri.clear();
}

/** An img element cannot send an Authorization header, so the image is fetched into an object URL. */
async function loadObjectUrl(uri: string, headers: Record<string, string>): Promise<string | undefined> {
  if (!objectUrlByUri.has(uri)) {
    const response = await fetch(uri, {headers}).catch(() => null);
    if (response?.ok) {
      objectUrlByUri.set(uri, URL.createObjectURL(await response.blob()));
    }
  }
  return objectUrlByUri.get(uri);
}

function useObjectUrl(locator: ImageLocator | undefined): string | undefined {
  const [objectUrl, setObjectUrl] = useState<string>();
  const uri = locator?.uri;
  const headersJson = JSON.stringify(locator?.headers ?? {});
  useEffect(() => {
    if (uri !== undefined) {
      void loadObjectUrl(uri, JSON.parse(headersJson)).then(setObjectUrl);
    }
  }, [headersJson, uri]);
  return objectUrl;
}

function CachedImage({
  source,
  placeholder,
  contentFit,
  style,
  accessibilityLabel,
}: CachedImageProps): ReactElement | null {
  const sourceUrl = useObjectUrl(source);
  const placeholderUrl = useObjectUrl(placeholder);
  const uri = sourceUrl ?? placeholderUrl;
  return uri === undefined ? null : (
    <Image source={{uri}} resizeMode={contentFit} aria-label={accessibilityLabel} style={style} />
  );
}

function DatePicker({value, accessibilityLabel, onSelect}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      value={value}
      onChange={({target}) => onSelect(target.value || value)}
      style={{minHeight: 44, fontSize: 16}}
    />
  );
}

function SignInButton({provider, label, onPress}: SignInButtonProps): ReactElement {
  return <Button variant={provider === 'apple' ? 'primary' : 'secondary'} label={label} onPress={onPress} />;
}

export const browserComponents: PlatformComponents = {CachedImage, DatePicker, SignInButton};
