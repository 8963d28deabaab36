import {
  type PrescriptionDocument,
  QR_CODE_CAPTION,
} from '@loupe/domain/prescriptions/document/model';
import { buildQrCode } from '@loupe/domain/prescriptions/document/qr-code';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { PrivateImage } from '@/components/ui/private-image';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/use-is-text-large';

const QR_CODE_SIZE = 112;

export function SignatureBlock({ document }: { document: PrescriptionDocument }) {
  const { prescriber, verifyUrl } = document;
  const isTextLarge = useIsTextLarge();
  return (
    <Row wrap align="flex-end">
      <Column style={[styles.qrCode, isTextLarge && styles.wholeLine]}>
        {verifyUrl ? <QrCode url={verifyUrl} /> : <Icon name="qr-code" size={56} color="outline" />}
        <Text variant="caption" color="secondaryText" align="center">
          {verifyUrl ? QR_CODE_CAPTION : 'Sharing adds the QR code'}
        </Text>
      </Column>
      <Column fill>
        {prescriber.signatureUrl && (
          <PrivateImage
            url={prescriber.signatureUrl}
            size="thumbnail"
            label="Signature"
            contentFit="contain"
            contentPosition="right"
            style={styles.signature}
          />
        )}
        <Text variant="caption" align="right">
          Signed electronically
        </Text>
        <Text variant="caption" weight="bold" align="right">
          {prescriber.name}
        </Text>
      </Column>
    </Row>
  );
}

function QrCode({ url }: { url: string }) {
  const { size, path } = useMemo(() => buildQrCode(url), [url]);
  return (
    <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`} aria-hidden>
      <Path d={path} fill={colors.text} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  qrCode: { width: QR_CODE_SIZE, alignItems: 'center' },
  wholeLine: { width: '100%' },
  signature: { height: 48 },
});
