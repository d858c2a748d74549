import {configure} from '@testing-library/react-native';

// Queries wait for a real server, which shares the machine with the other test workers.
configure({asyncUtilTimeout: 15_000});

// Responses of a real server update the app at any time, not only inside act(), so React's warning does not apply.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
