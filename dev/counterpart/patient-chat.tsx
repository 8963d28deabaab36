import type { Booking } from '@loupe/domain/bookings/schemas';
import { chatRoutes } from '@loupe/domain/chat/routes';
import { checkOpenChat } from '@loupe/domain/chat/rules';
import type { OutgoingMessage } from '@loupe/domain/chat/schemas';
import { fileRoutes } from '@loupe/domain/files/routes';
import { formatTime } from '@loupe/domain/time/format';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { sendAndAwaitReceipt } from '@/api/message-receipt';

import { downloadFile, uploadFile } from './api';
import { ActionForm } from './controls';
import { getPatientConnection } from './patient-connection';

/** The latest messages of a booking, and the patient's composer. */
export function PatientChat({ booking }: { booking: Booking }) {
  const { id, patientId, chatChannelId, patient } = booking;
  const { callRoute, refreshAccessToken, socket } = getPatientConnection(patientId);
  const [draft, setDraft] = useState('');
  const { data: messages = [] } = useQuery({
    queryKey: ['messages', id],
    queryFn: () => callRoute(chatRoutes.listMessages, { params: { id } }),
    select: ({ items }) => [...items].reverse(),
  });

  function sendMessage(content: Pick<OutgoingMessage, 'text' | 'imageUrl'>) {
    const clientId = crypto.randomUUID();
    return sendAndAwaitReceipt(socket, { ...content, channelId: chatChannelId, clientId });
  }

  const imageSend = useMutation({
    async mutationFn(file: File) {
      const imageUrl = await uploadFile(fileRoutes.upload.path, await refreshAccessToken(), file);
      await sendMessage({ imageUrl });
    },
  });

  if (checkOpenChat(booking)) return null;
  return (
    <div className="stack">
      <h3>Chat</h3>
      <ul aria-label="Chat messages">
        {messages.map(({ id: messageId, from, text, imageUrl, createdAt }) => (
          <li key={messageId}>
            <small>
              {from === 'patient' ? patient.firstName : 'Doctor'}, {formatTime(createdAt)}
            </small>
            <p style={{ whiteSpace: 'pre-wrap' }}>
              {imageUrl ? <ChatImage patientId={patientId} url={imageUrl} /> : text}
            </p>
          </li>
        ))}
      </ul>
      <ActionForm
        submitLabel="Send message"
        action={() => sendMessage({ text: draft }).then(() => setDraft(''))}
      >
        <label>
          Message
          <input value={draft} onChange={({ target }) => setDraft(target.value)} />
        </label>
      </ActionForm>
      <label>
        Send a photo
        <input
          type="file"
          accept="image/*"
          value=""
          disabled={imageSend.isPending}
          onChange={({ target }) => target.files?.[0] && imageSend.mutate(target.files[0])}
        />
      </label>
      {imageSend.error && <p role="alert">{imageSend.error.message}</p>}
    </div>
  );
}

function ChatImage({ patientId, url }: { patientId: string; url: string }) {
  const { data: objectUrl } = useQuery({
    queryKey: ['chat-image', url],
    queryFn: async () =>
      downloadFile(
        `${url}?size=thumbnail`,
        await getPatientConnection(patientId).refreshAccessToken(),
      ),
    staleTime: 'static',
    refetchInterval: false,
  });
  return <img src={objectUrl} alt="Chat photo" width={200} />;
}
