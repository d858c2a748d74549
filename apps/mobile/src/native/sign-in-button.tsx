import {AppleButton} from '@invertase/react-native-apple-authentication';
import {GoogleSigninButton} from '@react-native-google-signin/google-signin';
import type {ReactElement} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import type {SignInButtonProps} from '../platform/platform-components.ts';

/** The providers' views differ in accessibility and press feedback, so one Pressable supplies both. */
export function SignInButton({provider, label, isDarkMode, onPress}: SignInButtonProps): ReactElement {
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} style={({pressed}) => pressed && styles.pressed}>
      <View pointerEvents="none" aria-hidden>
        {provider === 'apple' ? (
          <AppleButton
            buttonType={AppleButton.Type.SIGN_IN}
            buttonStyle={isDarkMode ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
            buttonText={label}
            cornerRadius={4}
            style={styles.appleButton}
            onPress={onPress}
          />
        ) : (
          <GoogleSigninButton size={GoogleSigninButton.Size.Wide} color="light" style={styles.googleButton} />
        )}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The margin matches the inset that Google's button reserves for its shadow.
  appleButton: {width: 'auto', height: 44, marginHorizontal: 4},
  googleButton: {width: '100%', height: 48},
  pressed: {opacity: 0.7},
});
