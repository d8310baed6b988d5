import { Clipboard } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardList } from '../../components/common/CardList';
import { IconSquare } from '../../components/common/IconSquare';
import { ListRow } from '../../components/common/ListRow';
import { BottomSheet } from '../../components/overlay/BottomSheet';
import { COLORS } from '../../constants/theme';
import { createPrompt } from '../prompt';

const BYTES_PER_KILOBYTE = 1000;

const sharePrompt = createPrompt();

/** The `shareSheet` dependency. It opens the mounted <ShareSheet>. */
export const shareSheet = {
  shareText: (message) => sharePrompt.open({ message }),
  shareFile: (file) => sharePrompt.open({ file }),
  // The browser stores no file.
  deleteSharedFiles() {},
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
  if (!file) {
    return (
      <BottomSheet
        title="Share"
        footer={
          <Button label="Copy message" icon="content-copy" onPress={() => copyMessage(message)} />
        }
        onDismiss={sharePrompt.close}
      >
        <Card>
          <AppText selectable>{message}</AppText>
        </Card>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title="Share"
      footer={<Button label="Download" icon="download" onPress={() => downloadFile(file)} />}
      onDismiss={sharePrompt.close}
    >
      <CardList>
        <ListRow
          leading={<IconSquare icon="file-table-outline" color={COLORS.success} />}
          title={file.fileName}
          subtitle={`${Math.ceil(new Blob([file.contents]).size / BYTES_PER_KILOBYTE)} KB`}
        />
      </CardList>
    </BottomSheet>
  );
}
