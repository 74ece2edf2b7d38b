import { useSyncExternalStore } from 'react';
import type { CallLog, NamedFile } from '../callLog';

function FileLink({ file }: { file: NamedFile }) {
  const hint = file.mimeType === 'application/pdf' ? ' (print the page that opens)' : '';
  return (
    <>
      <a href={file.uri} target="_blank">
        {file.fileName}
      </a>
      {hint}
    </>
  );
}

/** Shows the last of each output that a phone would speak, show or hand to another app. */
export function ActivityList({ calls }: { calls: CallLog }) {
  const recorded = useSyncExternalStore(calls.subscribe, calls.getState);
  const notification = recorded.notifications.at(-1);
  const sharedFile = recorded.sharedFiles.at(-1);
  const savedPhoto = recorded.savedPhotos.at(-1);
  const rows = Object.entries({
    Spoken: recorded.spokenCues.at(-1),
    Vibration: recorded.vibrations.at(-1),
    Notification: notification && `${notification.title} · ${notification.text}`,
    'Shared text': recorded.sharedTexts.at(-1),
    'Shared file': sharedFile && <FileLink file={sharedFile} />,
    'Saved photo': savedPhoto && <FileLink file={savedPhoto} />,
    'Opened settings': recorded.openedSettings.at(-1),
  }).filter(([, value]) => value);

  if (rows.length === 0) {
    return <p>Spoken cues, shared files and saved photos appear here.</p>;
  }
  return (
    <dl>
      {rows.map(([label, value]) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
