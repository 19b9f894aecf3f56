import type { DeviceControls } from '../device-controls';
import { loadDemoStories } from './demo-stories';

interface FileButtonProps {
  label: string;
  onPick: (files: File[]) => Promise<void>;
}

function FileButton({ label, onPick }: FileButtonProps) {
  return (
    <label className="file-button">
      {label}
      <input
        type="file"
        multiple
        onChange={({ target }) => {
          void onPick([...(target.files ?? [])]);
          target.value = '';
        }}
      />
    </label>
  );
}

export function FileControls({ controls }: { controls: DeviceControls }) {
  async function addDownloads(files: File[]) {
    for (const file of files) await controls.writeSharedFile(`Downloads/${file.name}`, file);
  }

  return (
    <fieldset>
      <legend>Files</legend>
      <button onClick={() => void loadDemoStories().then(controls.importFiles)}>
        Load demo stories
      </button>
      <FileButton label="Open with Tuckleaf…" onPick={controls.openFiles} />
      <FileButton label="Add to Downloads…" onPick={addDownloads} />
      <button onClick={() => controls.revokeAccess('Downloads')}>Revoke access to Downloads</button>
    </fieldset>
  );
}
