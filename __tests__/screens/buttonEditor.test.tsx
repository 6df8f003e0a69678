import { fireEvent, screen } from '@testing-library/react-native';
import { editJuice, MEDIA_FIELDS } from '../../test-utils/buttonEditor';
import { createButton } from '../../test-utils/factories';
import { getButton, queryButton } from '../../test-utils/queries';
import { renderApp } from '../../test-utils/renderApp';
import {
  openTab,
  pressButtons,
  selectRadio,
  typeText,
} from '../../test-utils/userActions';

test('cannot save a button with neither text nor picture', async () => {
  await editJuice();

  await typeText('Text', ' ');

  expect(getButton('Save')).toBeDisabled();
});

test('limits the text to 60 code points without splitting one', async () => {
  const { readButton } = await editJuice();

  await typeText('Text', '🧃'.repeat(61));
  await pressButtons('Save');

  expect(readButton().text).toBe('🧃'.repeat(60));
});

test('saves a colour typed in the hex field', async () => {
  const { readButton } = await editJuice();

  await typeText('Other colour', ' f80 ');
  await pressButtons('Save');

  expect(readButton().bgColor).toBe('#FF8800');
});

test('keeps the earlier colour while the hex text is incomplete', async () => {
  const { readButton } = await editJuice({ bgColor: '#FDE047' });

  await typeText('Other colour', '#123');
  await typeText('Other colour', '#12345');
  await pressButtons('Save');

  expect(readButton().bgColor).toBe('#FDE047');
});

test('explains an invalid hex colour', async () => {
  await editJuice();

  await typeText('Other colour', 'orange');
  await fireEvent(screen.getByLabelText('Other colour'), 'blur');

  expect(screen.getByText(/Use 3 or 6 digits/)).toBeOnTheScreen();
});

test('previews white text on a dark colour', async () => {
  await editJuice();

  await selectRadio('Dark blue');

  expect(screen.getByText('Juice')).toHaveStyle({ color: '#FFFFFF' });
});

test('names the boards that use the button', async () => {
  await editJuice();

  expect(screen.getByText(/On the board “Drinks”/)).toBeOnTheScreen();
});

test('saves the board to open next', async () => {
  const { readButton } = await editJuice();

  await pressButtons('Then open');
  await selectRadio('Drinks');
  await pressButtons('Save');

  expect(readButton().nextBoardId).toBe('board-Drinks');
});

test('warns when the words change under an older recording', async () => {
  await editJuice(MEDIA_FIELDS);

  await typeText('Text', 'Water');

  expect(screen.getByText(/still plays the old recording/)).toBeOnTheScreen();
});

describe('Speak test', () => {
  test('speaks the unsaved text', async () => {
    const { services } = await editJuice();

    await typeText('Text', 'Water');
    await pressButtons('Speak test');

    expect(services.speech.spokenTexts).toEqual(['Water']);
  });

  test('speaks "Says" instead of the text', async () => {
    const { services } = await editJuice();

    await typeText('Says', 'I would like some juice, please');
    await pressButtons('Speak test');

    expect(services.speech.spokenTexts).toEqual([
      'I would like some juice, please',
    ]);
  });

  test('plays the recording if there is one', async () => {
    const { services } = await editJuice(MEDIA_FIELDS);

    await pressButtons('Speak test');

    expect(services.audioPlayer.playedFileNames).toEqual(['saved.m4a']);
  });

  test('stops when the editor is left', async () => {
    const { services } = await editJuice();

    await pressButtons('Speak test', 'Back');

    expect(services.speech.activeText).toBeNull();
  });
});

describe('a picture-only button', () => {
  async function removeText() {
    const editor = await editJuice({ ...MEDIA_FIELDS, recordingUri: null });
    await typeText('Text', '');
    return editor;
  }

  test('is not saved before the warning that it is silent', async () => {
    const { readButton } = await removeText();

    await pressButtons('Save');

    expect(screen.getByText('This button will be silent')).toBeOnTheScreen();
    expect(readButton().text).toBe('Juice');
  });

  test('is saved with "Save anyway"', async () => {
    const { readButton } = await removeText();

    await pressButtons('Save', 'Save anyway');

    expect(readButton().text).toBe('');
  });

  test('needs no warning when it has something to say', async () => {
    const { readButton } = await removeText();

    await typeText('Says', 'Juice');
    await pressButtons('Save');

    expect(readButton()).toMatchObject({ text: '', spokenText: 'Juice' });
  });
});

test('searches buttons ignoring case and accents', async () => {
  await renderApp({
    buttons: ['Café', 'Milk'].map(text => createButton({ text })),
  });
  await openTab('Buttons');

  await typeText('Search 2 buttons', 'CAFE');

  expect(getButton('Café')).toBeOnTheScreen();
  expect(queryButton('Milk')).toBeNull();
});
