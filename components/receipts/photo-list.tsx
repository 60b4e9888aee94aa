import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { GUTTER, readableWidth } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TopBar } from '@/components/ui/top-bar';
import { useSharePhoto } from '@/hooks/receipts/use-found-photos';
import { useFileImage } from '@/hooks/receipts/use-receipt-image';
import { themedStyles } from '@/hooks/ui/use-palette';

import { ReceiptPhoto } from './receipt-photo';

type Props = {
  fileNames: string[];
  explanation: string;
  failure?: string | null;
  onClose: () => void;
  onDelete?: (fileName: string) => void;
};

/** Receipt files without their expenses, each with a way off the device. */
export function PhotoList({
  fileNames,
  explanation,
  failure,
  onClose,
  onDelete,
}: Props): ReactElement {
  const styles = useStyles();
  const { share, error } = useSharePhoto();
  return (
    <View style={[readableWidth, styles.fill]}>
      <TopBar title="Photos" right={<Button label="Close" onPress={onClose} />} />
      <Notice tone="danger" message={error ?? failure} style={styles.failure} />
      <FlashList
        data={fileNames}
        renderItem={({ item }) => <Photo fileName={item} onShare={share} onDelete={onDelete} />}
        ListHeaderComponent={<Text colour="quietInk">{explanation}</Text>}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

type PhotoProps = Pick<Props, 'onDelete'> & {
  fileName: string;
  onShare: (uri: string, fileName: string) => void;
};

function Photo({ fileName, onShare, onDelete }: PhotoProps): ReactElement {
  const styles = useStyles();
  const image = useFileImage(fileName);
  const uri = typeof image === 'object' ? image.uri : null;
  return (
    <View testID="found-photo" style={styles.card}>
      <View style={styles.photo}>{uri && <ReceiptPhoto uri={uri} fit="contain" />}</View>
      <Button
        label="Share"
        icon="share"
        look="tinted"
        disabled={!uri}
        onPress={() => uri && onShare(uri, fileName)}
      />
      {onDelete && <Button label="Delete" look="destructive" onPress={() => onDelete(fileName)} />}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  failure: { marginHorizontal: GUTTER },
  list: { padding: GUTTER },
  card: { gap: 8, marginTop: 12, padding: 12, borderRadius: 16, backgroundColor: palette.input },
  photo: { height: 360 },
}));
