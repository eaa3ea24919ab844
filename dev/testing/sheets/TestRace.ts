import { insertMarkers } from '@/database/markerRepository';
import type { VideoSave } from '@/database/results/saveVideoResults';
import type { VideoUpdate } from '@/database/results/updateVideoResults';
import type { SheetEdit } from '@/domain/sheets/edits';
import type { MarkerKind } from '@/domain/timing/types';
import { markersApi, type MarkerUpdate } from '@/store/markers/markersApi';
import { resultsApi } from '@/store/results/resultsApi';
import { sheetsApi } from '@/store/sheets/sheetsApi';

import { addTestSheet, editTestSheet, type TestSheet, undoTestEdit } from './addTestSheet';
import { readSheetRecords } from './readSheetRecords';
import type { TestApp } from '../startTestApp';
import { addTestVideo } from '../videos/addTestVideo';

export const TIME_COLUMN_KEY = 3;
const SHEET_NAME = 'Season';
const UNCACHED = { subscribe: false, forceRefetch: true };
const { deleteMarker, updateMarker } = markersApi.endpoints;
const { getFrameLink, getSaveStatus, saveVideoResults, updateVideoResults } = resultsApi.endpoints;

/** A marked video and the sheet that its results are saved to. */
export class TestRace {
  private constructor(
    private readonly app: TestApp,
    readonly videoId: string,
    public sheetId: string,
  ) {}

  /** Adds an empty sheet, and a video of 7 January with Maya at 12.340 s and Jonas at 12.900 s. */
  static async create(app: TestApp) {
    const createdAt = new Date(2027, 0, 7, 23, 30).getTime();
    const video = await addTestVideo(app, 'numbered/constant-30fps.mp4', { createdAt });
    const sheet = await addTestSheet(app, { name: SHEET_NAME });
    const race = new TestRace(app, video.id, sheet.id);
    await race.addMarker('start', 'start', 1000);
    await race.addMarker('maya', 'finish', 13_340, 'Maya');
    await race.addMarker('jonas', 'finish', 13_900, 'Jonas');
    return race;
  }

  addMarker(id: string, kind: MarkerKind, timeMs: number, label: string | null = null) {
    const marker = { id, videoId: this.videoId, kind, timeMs, label, order: 0 };
    return this.app.database.write((session) => insertMarkers(session, [marker]));
  }

  changeMarker(markerId: string, changes: MarkerUpdate) {
    const request = updateMarker.initiate({ videoId: this.videoId, markerId, changes });
    return this.app.store.dispatch(request).unwrap();
  }

  deleteMarker(markerId: string) {
    const request = deleteMarker.initiate({ videoId: this.videoId, markerId });
    return this.app.store.dispatch(request).unwrap();
  }

  saveResults(overrides: Partial<VideoSave> = {}) {
    const { videoId, sheetId } = this;
    const save = { videoId, sheetId, event: '', lapOwnerId: null, mapping: {}, ...overrides };
    return this.app.store.dispatch(saveVideoResults.initiate(save)).unwrap();
  }

  updateResults(overrides: Partial<VideoUpdate> = {}) {
    const request = updateVideoResults.initiate({ videoId: this.videoId, ...overrides });
    return this.app.store.dispatch(request).unwrap();
  }

  async listLinkedSheets() {
    const request = getSaveStatus.initiate(this.videoId, UNCACHED);
    return (await this.app.store.dispatch(request).unwrap())?.linkedSheets;
  }

  findLink(row: number, col: number) {
    const request = getFrameLink.initiate({ sheetId: this.sheetId, row, col }, UNCACHED);
    return this.app.store.dispatch(request).unwrap();
  }

  async replaceSheet(sheet: TestSheet) {
    await this.app.store.dispatch(sheetsApi.endpoints.deleteSheet.initiate(this.sheetId));
    this.sheetId = (await addTestSheet(this.app, { name: SHEET_NAME, ...sheet })).id;
  }

  readSheet(name = SHEET_NAME) {
    return readSheetRecords(this.app, name);
  }

  editSheet(edit: SheetEdit) {
    return editTestSheet(this.app, this.sheetId, edit);
  }

  undoEdit() {
    return undoTestEdit(this.app, this.sheetId);
  }

  typeTime(row: number, value: string) {
    return this.editSheet({ kind: 'setCellValue', row, col: TIME_COLUMN_KEY, value, type: 'time' });
  }
}
