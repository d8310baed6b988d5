import { Clipboard } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { COLORS } from '../../constants/theme';
import { createPrompt } from '../prompt';

const FILE_PREVIEW_LINE_COUNT = 6;

const sharePrompt = createPrompt();

/** The `shareSheet` dependency. It opens the mounted <ShareSheet>. */
export const shareSheet = {
  shareText: (message) => sharePrompt.open({ message }),
  shareFile: (file) => sharePrompt.open({ file }),
};

function downloadFile({ fileName, contents, mimeType }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  sharePrompt.close();
}

function copyMessage(message) {
  Clipboard.setString(message);
  sharePrompt.close();
}

export function ShareSheet() {
  const request = sharePrompt.useRequest();
  if (!request) return null;

  const { message, file } = request;
  const action = file ? (
    <Button label="Download" icon="download" onPress={() => downloadFile(file)} />
  ) : (
    <Button label="Copy message" icon="content-copy" onPress={() => copyMessage(message)} />
  );

  return (
    <BottomSheet title="Share" footer={action} onDismiss={sharePrompt.close}>
      <Card>
        <AppText selectable>{file ? file.fileName : message}</AppText>
        {file && (
          <AppText
            variant="caption"
            color={COLORS.textSecondary}
            numberOfLines={FILE_PREVIEW_LINE_COUNT}
          >
            {file.contents}
          </AppText>
        )}
      </Card>
    </BottomSheet>
  );
}
