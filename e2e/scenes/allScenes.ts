import { DETAIL_SCENES } from './detailScenes';
import { EDITOR_SCENES } from './editorScenes';
import { FOCUS_SCENES } from './focusScenes';
import { LIST_SCENES } from './listScenes';
import { PROGRESS_SCENES } from './progressScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { STORAGE_SCENES } from './storageScenes';

export const ALL_SCENES = [
  ...LIST_SCENES,
  ...EDITOR_SCENES,
  ...DETAIL_SCENES,
  ...FOCUS_SCENES,
  ...PROGRESS_SCENES,
  ...SETTINGS_SCENES,
  ...STORAGE_SCENES,
];
