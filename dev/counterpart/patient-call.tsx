import type { Booking } from '@loupe/domain/bookings/schemas';
import { type CSSProperties, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { colors, radii } from '@/constants/theme';
import { Call } from '@/data/call/call';
import type { StreamViewProps } from '@/lib/call-media';

import { devCallMedia } from '../call-media/dev-call-media';
import { ActionButton, StatusTag } from './controls';
import { getPatientConnection } from './patient-connection';

const VIDEO_FRAME_STYLE: CSSProperties = {
  position: 'relative',
  width: 180,
  height: 240,
  overflow: 'hidden',
  borderRadius: radii.field,
  background: colors.stage,
};

function createPatientCall({ id, patientId }: Booking): Call {
  const { callRoute, socket } = getPatientConnection(patientId);
  return new Call({
    bookingId: id,
    role: 'patient',
    callRoute,
    socket,
    media: devCallMedia,
    getNow: Date.now,
  });
}

/** The patient's side of the call, on the app's own call logic. */
export function PatientCall({ booking }: { booking: Booking }) {
  const [call] = useState(() => createPatientCall(booking));
  const { status, localStream, remoteStream, localMedia, remoteMedia } = useStore(call.store);
  const { isMuted, isCameraOn } = localMedia;
  useEffect(() => () => call.hangUp(), [call]);

  return (
    <div className="stack" role="group" aria-label="Video call">
      <div className="row">
        <h3>Video call</h3>
        {status.phase !== 'idle' && <StatusTag status={status.phase} />}
        {status.phase === 'capture_failed' && <StatusTag status={status.failure} />}
        {remoteStream && remoteMedia.isMuted && <small>The practitioner is muted.</small>}
        {remoteStream && !remoteMedia.isCameraOn && (
          <small>The practitioner’s camera is off.</small>
        )}
      </div>
      {status.phase === 'refused' && <p role="alert">{status.message}</p>}
      {localStream ? (
        <>
          <div className="row">
            {remoteStream && <VideoFrame label="Practitioner’s video" stream={remoteStream} />}
            <VideoFrame label="Patient’s video" stream={localStream} isLocal />
          </div>
          <div className="row">
            <button type="button" onClick={() => call.setLocalMedia({ isMuted: !isMuted })}>
              {isMuted ? 'Unmute' : 'Mute'}
            </button>
            <button type="button" onClick={() => call.setLocalMedia({ isCameraOn: !isCameraOn })}>
              {isCameraOn ? 'Stop video' : 'Start video'}
            </button>
            <button type="button" onClick={() => call.hangUp()}>
              Hang up
            </button>
          </div>
        </>
      ) : (
        <div className="row">
          <ActionButton label="Join call" action={() => call.join()} />
        </div>
      )}
    </div>
  );
}

function VideoFrame({ label, ...viewProps }: StreamViewProps & { label: string }) {
  return (
    <div role="img" aria-label={label} style={VIDEO_FRAME_STYLE}>
      <devCallMedia.StreamView {...viewProps} />
    </div>
  );
}
