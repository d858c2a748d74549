import type {AuthProvider} from '@viewing-notes/domain/api/users';
import type {Language} from '@viewing-notes/domain/language';
import type {ComponentType} from 'react';
import type {ImageStyle, StyleProp} from 'react-native';
import type {ImageLocator} from './storage-services.ts';

export interface CachedImageProps {
  source: ImageLocator;
  /** Displayed while `source` loads, and when it cannot load. */
  placeholder?: ImageLocator;
  contentFit: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
  /** Without a label, screen readers skip the image. */
  accessibilityLabel?: string;
}

/** Mounted while the user chooses a date: an inline calendar on iOS and a dialog on Android. */
export interface DatePickerProps {
  /** An ISO date, YYYY-MM-DD. */
  value: string;
  language: Language;
  accentColor: string;
  accessibilityLabel: string;
  onSelect(isoDate: string): void;
  onDismiss(): void;
}

/** The provider's own branded button, which its guidelines require. It fills the available width. */
export interface SignInButtonProps {
  provider: AuthProvider;
  /** The name for screen readers, and the text where the provider's button has none of its own. */
  label: string;
  isDarkMode: boolean;
  onPress(): void;
}

export interface PlatformComponents {
  CachedImage: ComponentType<CachedImageProps>;
  DatePicker: ComponentType<DatePickerProps>;
  SignInButton: ComponentType<SignInButtonProps>;
}
