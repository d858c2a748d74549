import {screen, waitFor} from '@testing-library/react-native';
import {renderAdImage, SALE_AD_FIELDS} from '@viewing-notes/ad-reader/test/support/render-ad-image';
import {navigateBack, pressButton, pressControl, setUpAppTests, typeText} from '../support/app-harness.tsx';
import {findDraft, importAdImage, openNewNote, setScores, waitForServerNote} from '../support/editor-actions.ts';

const {createUser, launchSignedIn, writePickedFile} = setUpAppTests({imageReader: 'real'});

let adUri;
let user;
let services;

beforeAll(async () => {
  adUri = writePickedFile(await renderAdImage(['總價 2,980萬', '權狀 35.2坪', '台北市大安區和平東路二段96號']));
});

beforeEach(async () => {
  user = await createUser();
  services = await launchSignedIn(user);
});

describe('from My Notes', () => {
  beforeEach(() => importAdImage(services, adUri));

  test('acceptance check 4: an ad with 2,980萬 and 35.2坪 pre-fills the editor', async () => {
    await pressButton('Confirm');

    await pressButton('Address, floor, age');
    expect(screen.getByText('NT$29,800,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('35.2');
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('臺北市大安區和平東路二段96號');
  });

  test('the saved note has the values, a title without the house number, and the ad as an owner-only photo', async () => {
    await pressButton('Confirm');
    await screen.findByLabelText('Photo 1 of 1');
    await setScores(4, 4, 4);

    await pressButton('Save');

    await waitForServerNote(user, {
      ...SALE_AD_FIELDS,
      title: "35.2-ping home on 和平東路二段, Da'an District",
      photos: [{isAdImage: true, uploadState: 'uploaded'}],
    });
  });

  test('marks the price, area, address and district as from the image', async () => {
    expect(await screen.findAllByText('from image')).toHaveLength(4);
  });

  test('a tap on the ad opens it full screen', async () => {
    await pressButton('Enlarge the ad');

    expect(screen.getByLabelText('Ad image')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Area')).not.toBeOnTheScreen();
  });

  test('a correction is kept while the ad is enlarged', async () => {
    await typeText('Area', '36');
    await pressButton('Enlarge the ad');

    await navigateBack();

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('36');
  });

  test('a correction in the result reaches the editor without its mark', async () => {
    await typeText('Area', '36');

    await pressButton('Confirm');

    await screen.findByLabelText('Photo 1 of 1');
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('36');
    expect(screen.getAllByText('from image')).toHaveLength(1);
  });

  test('leaving a corrected result asks first', async () => {
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await typeText('Area', '36');

    await navigateBack();

    expect(screen.getByLabelText('Area')).toHaveDisplayValue('36');
  });

  test('the ad image can be removed', async () => {
    await pressButton('Confirm');
    await pressButton('Photo 1 of 1');

    await pressButton('Remove photo');

    expect(screen.queryByLabelText('Photo 1 of 1')).toBeNull();
  });

  test('an import without scores stays as a draft', async () => {
    await pressButton('Confirm');
    await screen.findByLabelText('Photo 1 of 1');

    await pressButton('Cancel');

    expect(await findDraft("35.2-ping home on 和平東路二段, Da'an District")).toBeVisible();
  });
});

describe('from the editor', () => {
  beforeEach(openNewNote);

  test('fills the empty fields and keeps the typed ones', async () => {
    await typeText('Title', 'Sunny flat');
    await typeText('Area', '30');

    await importAdImage(services, adUri, 'Take photo');
    await pressButton('Confirm');

    await screen.findByLabelText('Photo 1 of 1');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunny flat');
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('30');
    expect(screen.getByLabelText('Total price')).toHaveDisplayValue('2,980');
  });

  test('says why a sale price is not used as the rent', async () => {
    await pressControl('radio', 'Rent');

    await importAdImage(services, adUri);

    expect(await screen.findByText('This is a sale ad, so its price was left out')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('');
  });

  test('an image without a listing fails with the specified message', async () => {
    await importAdImage(services, writePickedFile(await renderAdImage(['今天天氣很好'])));

    await waitFor(() =>
      expect(services.toasts.showToast).toHaveBeenCalledWith("Couldn't read this image; fill in manually", 'error'),
    );
  });

  describe('offline', () => {
    beforeEach(() => services.network.setOnline(false));

    test('Import is disabled with its hint', async () => {
      expect(await screen.findByHintText('Offline')).toBeDisabled();
      expect(screen.getByText('Offline')).toBeOnTheScreen();
    });

    test('pasted ad text fills the empty fields', async () => {
      await typeText('Area', '9');
      await pressButton('Paste ad text');

      await typeText('Ad text', '台北市文山區景興路 獨立套房\n租金 15,500元/月 8坪 3F/5F');
      await pressButton('Fill in');

      expect(await screen.findByLabelText('Monthly rent')).toHaveDisplayValue('15,500');
      expect(screen.getByLabelText('Area')).toHaveDisplayValue('9');
      expect(screen.getByText('Wenshan District · 3/5F')).toBeOnTheScreen();
    });

    test('pasted text without a listing stays in its field with an error', async () => {
      await pressButton('Paste ad text');

      await typeText('Ad text', '明天下午見');
      await pressButton('Fill in');

      expect(screen.getByHintText('No price, area or district found in this text')).toHaveDisplayValue('明天下午見');
    });
  });
});
