import { backup } from './backup';
import { common } from './common';
import { dates } from './dates';
import { detail } from './detail';
import { editor } from './editor';
import { focus } from './focus';
import { loopImport } from './loopImport';
import { progress } from './progress';
import { reminders } from './reminders';
import { settings } from './settings';
import { storage } from './storage';
import { tasks } from './tasks';
import { today } from './today';
import { widget } from './widget';

export const en = {
  backup,
  common,
  dates,
  detail,
  editor,
  focus,
  loopImport,
  progress,
  reminders,
  settings,
  storage,
  tasks,
  today,
  widget,
} as const;
