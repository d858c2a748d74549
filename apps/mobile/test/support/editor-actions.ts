import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {pressButton, typeText} from './app-harness.tsx';

export async function setScores(layout: number, build: number, surroundings: number) {
  await fireEvent.press(screen.getByLabelText(`Layout: ${layout} of 5`));
  await fireEvent.press(screen.getByLabelText(`Construction quality: ${build} of 5`));
  await fireEvent.press(screen.getByLabelText(`Surroundings: ${surroundings} of 5`));
}

export async function fillRequiredFields(title = 'Sunny flat') {
  await typeText('Title', title);
  await setScores(5, 4, 4);
}

/** Opens the editor of a note that My Notes lists. */
export async function openNoteEditor(title: string) {
  await pressButton(new RegExp(`^${title}`));
  await pressButton('Edit');
  await screen.findByLabelText('Title');
}

/** Finds a draft's row in My Notes, also while the editor covers it. */
export function findDraft(title: string) {
  return screen.findByLabelText(`Delete draft: ${title}`, {includeHiddenElements: true});
}

export function queryAllDrafts() {
  return screen.queryAllByLabelText(/^Delete draft: /, {includeHiddenElements: true});
}

/** Waits until the user has exactly one note on the server and it matches `expected`, and returns it. */
export function waitForServerNote(user, expected = {}) {
  return waitFor(async () => {
    const {items} = await user.getChanges();
    const notes = items.flatMap(({note}) => note ?? []);
    expect(notes).toMatchObject([expected]);
    return notes[0];
  });
}

/** The empty My Notes has a second New note button. */
export async function openNewNote() {
  const [button] = await screen.findAllByRole('button', {name: 'New note'});
  await fireEvent.press(button);
}

/** Opens Import from My Notes or from the editor, and picks the image at `uri`. */
export async function importAdImage(services, uri: string, buttonName = 'Choose image') {
  services.imagePicker.pickImages.mockResolvedValueOnce({status: 'picked', uris: [uri]});
  const [importButton] = await screen.findAllByRole('button', {name: 'Import from ad'});
  await fireEvent.press(importButton);
  await pressButton(buttonName);
}
