import {Pressable, View} from 'react-native';
import {createFakeIdentityService} from '../../dev/fake-identity.ts';
import {createNodeServices} from './node-services.ts';

/** Real SQLite, files and HTTP. Each other device service is a Jest mock function. */
export function createTestServices({apiBaseUrl, directory, subject}) {
  const identity = createFakeIdentityService(subject);
  return {
    ...createNodeServices({apiBaseUrl, directory}),
    components: {
      CachedImage: jest.fn((props) => <View testID="image" {...props} />),
      DatePicker: (props) => <View testID="date-picker" {...props} />,
      SignInButton: ({label, onPress}) => <Pressable role="button" aria-label={label} onPress={onPress} />,
    },
    crashReports: {setUserId: jest.fn(), reportError: jest.fn()},
    dialogs: {requestConfirmation: jest.fn().mockResolvedValue(true)},
    facilities: {loadDataset: jest.fn().mockReturnValue({}), isNationwide: true},
    haptics: {triggerImpact: jest.fn()},
    identity: {...identity, requestCredential: jest.fn(identity.requestCredential)},
    imageCache: {clearImageCache: jest.fn(async () => {})},
    imagePicker: {pickImages: jest.fn().mockResolvedValue({status: 'cancelled'})},
    links: {openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {})},
    locale: {getLanguageTags: jest.fn().mockReturnValue(['en-US'])},
    location: {getCurrentLocation: jest.fn().mockResolvedValue({status: 'unavailable'})},
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    toasts: {showToast: jest.fn()},
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
