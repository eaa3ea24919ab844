import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, findButton } from '@dev/testing/screenHelpers';
import { renderMarkerEditor } from '@dev/testing/videos/renderMarkerEditor';
import type { MarkerFields } from '@dev/testing/videos/testMarkers';

const START: MarkerFields = ['start', 1000];
const FINISH: MarkerFields = ['finish', 3000];

describe('adding', () => {
  it('saves the start on the current frame with one press', async () => {
    const { user, readStoredMarkers } = await renderMarkerEditor();
    await user.press(await findButton('Next frame'));

    await user.press(await findButton('Set Start'));

    expect(await screen.findByText('0:00.000')).toBeOnTheScreen();
    expect(await readStoredMarkers()).toEqual([['start', 20]]);
  });

  it('pauses playback on the frame that was displayed at touch-down', async () => {
    const { user, services, readStoredMarkers } = await renderMarkerEditor([START]);
    await user.press(await findButton('Play'));
    services.videoPlayback.players[0].timeMs = 5007;

    await user.press(screen.getByTestId('add-finish'));

    expect(await findButton('Play')).toBeOnTheScreen();
    expect(await readStoredMarkers()).toEqual([START, ['finish', 5000]]);
  });

  it.each(['Add Lap', 'Add Finish'])('prompts for the start on %s without one', async (name) => {
    const { user, readStoredMarkers } = await renderMarkerEditor();

    await user.press(await findButton(name));
    await user.press(await findButton('Start here'));

    expect(await findButton('Go to start')).toBeOnTheScreen();
    expect(await readStoredMarkers()).toEqual([['start', 0]]);
  });

  it('refuses a mark before the start', async () => {
    const { user } = await renderMarkerEditor([START]);
    await user.press(await findButton('Previous frame'));

    await user.press(await findButton('Add Lap'));

    expect(await screen.findByText('Mark is before start')).toBeOnTheScreen();
  });

  it('shows the laps, with the last lap, after a lap is added', async () => {
    const { user } = await renderMarkerEditor([START, FINISH]);
    await user.press(await findButton('Next frame'));

    await user.press(await findButton('Add Lap'));

    expect(await findButton('Lap time 0:00.020, Elapsed 0:00.020')).toBeOnTheScreen();
    expect(await findButton('Lap time 0:01.980, Elapsed 0:02.000')).toBeOnTheScreen();
  });

  it.each(['lap', 'finish'])('adds one %s for a double tap', async (kind) => {
    const { user, readStoredMarkers } = await renderMarkerEditor([START]);

    await user.press(screen.getByTestId(`add-${kind}`));
    await user.press(screen.getByTestId(`add-${kind}`));

    expect(await readStoredMarkers()).toEqual([START, [kind, 1000]]);
  });

  it('offers a tie after a double tap on Add Finish', async () => {
    const { user, readStoredMarkers } = await renderMarkerEditor([START]);
    await user.press(screen.getByTestId('add-finish'));
    await user.press(screen.getByTestId('add-finish'));

    await user.press(await findButton('Add tie'));

    expect(await readStoredMarkers()).toEqual([START, ['finish', 1000], ['finish', 1000]]);
  });

  it('gives two separate taps on one frame the same rank', async () => {
    const { user } = await renderMarkerEditor([START]);

    await user.press(await findButton('Add Finish'));
    await advanceTime(400);
    await user.press(await findButton('Add Finish'));

    await screen.findByText('Finishes 2');
    expect(screen.getAllByRole('button', { name: 'Edit Finish 1' })).toHaveLength(2);
  });

  it('shows an error and no result if the write fails', async () => {
    const { user, services } = await renderMarkerEditor([START]);
    services.faults.setActive('databaseFailure');

    await user.press(await findButton('Add Finish'));

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('Finishes 0')).toBeOnTheScreen();
  });

  it('offers the way back to Compare once the requested start is set', async () => {
    const { user } = await renderMarkerEditor([], { createQuery: () => '?intent=set-start' });
    expect(screen.queryByText('Back to Compare')).toBeNull();

    await user.press(await findButton('Set Start'));

    expect(await findButton('Back to Compare')).toBeOnTheScreen();
  });
});

describe('labeling', () => {
  async function renderLabelField(...otherMarkers: MarkerFields[]) {
    const editor = await renderMarkerEditor([START, ...otherMarkers, FINISH]);
    await editor.user.press(await findButton('Finish 1, Add name'));
    return { ...editor, field: await screen.findByLabelText('Athlete name') };
  }

  it('saves a submitted label', async () => {
    const { user, field } = await renderLabelField();

    await user.type(field, 'Maya', { submitEditing: true });

    expect(await findButton('Finish 1, Maya')).toBeOnTheScreen();
  });

  it('saves a typed label when the panel is closed', async () => {
    const { user, field } = await renderLabelField();
    await user.type(field, 'Maya');

    await user.press(await findButton('Close'));

    expect(await findButton('Finish 1, Maya')).toBeOnTheScreen();
  });

  it('applies a recent label with one press', async () => {
    const { user } = await renderLabelField(['lap', 2000, 'Jonas']);

    await user.press(await findButton('Jonas'));

    expect(await findButton('Finish 1, Jonas')).toBeOnTheScreen();
  });

  it('shows an error for a label that is too long', async () => {
    const { user, field } = await renderLabelField();

    await user.paste(field, 'x'.repeat(81));

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  it('asks before discarding a label that could not be saved', async () => {
    const { user, field, services } = await renderLabelField();
    await user.type(field, 'Maya');
    services.faults.setActive('databaseFailure');

    await user.press(await findButton('Close'));

    expect(
      await screen.findByText('Discard this name?', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(field).toHaveDisplayValue('Maya');
  });
});

describe('correcting', () => {
  it('moves a marker to the current frame', async () => {
    const { user } = await renderMarkerEditor([START, FINISH]);
    await user.press(await findButton('Next frame'));

    await user.press(await findButton('Edit Finish 1'));
    await user.press(await findButton('Move to current frame'));

    expect(await findButton(/^Time 0:00.020/)).toBeOnTheScreen();
  });

  it('restores a deleted marker from the toast', async () => {
    const { user } = await renderMarkerEditor([START, FINISH]);
    await user.press(await findButton('Edit Finish 1'));
    await user.press(await findButton('Delete mark'));
    await screen.findByText('Finishes 0');

    await user.press(await findButton('Undo'));

    expect(await findButton(/^Time 0:02.000/)).toBeOnTheScreen();
  });

  it('undoes changes in reverse order', async () => {
    const { user, readStoredMarkers } = await renderMarkerEditor([START]);
    await user.press(await findButton('Previous frame'));
    await user.press(await findButton('Set Start'));
    await user.press(await findButton('Add Lap'));

    await user.press(await findButton('Undo last change'));
    expect(await readStoredMarkers()).toEqual([['start', 980]]);

    await user.press(await findButton('Undo last change'));
    expect(await readStoredMarkers()).toEqual([START]);
    await waitFor(() => expect(screen.getByTestId('undo-mark')).toBeDisabled());
  });

  it('redoes an undone change from the toast', async () => {
    const { user, readStoredMarkers } = await renderMarkerEditor([START]);
    await user.press(await findButton('Add Finish'));
    await user.press(await findButton('Undo last change'));

    await user.press(await findButton('Redo'));

    expect(await readStoredMarkers()).toEqual([START, ['finish', 1000]]);
  });

  it('keeps a change undoable if the undo cannot be written', async () => {
    const { user, services } = await renderMarkerEditor([START]);
    await user.press(await findButton('Add Finish'));
    services.faults.setActive('databaseFailure');

    await user.press(await findButton('Undo last change'));

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByTestId('undo-mark')).toBeEnabled();
  });
});
