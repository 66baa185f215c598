/** The app's own file types. `uti` is the Uniform Type Identifier that the iOS app exports. */
export const fileTypes = {
  planFile: { extension: 'campplan', uti: 'app.sunpitch.campplan' },
  backup: { extension: 'campbackup', uti: 'app.sunpitch.campbackup' },
};

/** What Android reports for an extension that it does not know. */
export const genericMimeType = 'application/octet-stream';
