// app.config.ts imports this file, so it must not import React Native.

/** Also the name of the generated Java class. Renaming it removes the widgets that users added. */
export const WIDGET_NAME = 'TodayWidget';

/** In dp. */
export const WIDGET_MIN_SIZE = { width: 180, height: 110 };

/** The link that a tap on the widget opens. */
export const TODAY_URL = 'dayrung://today';
