/** A CallAudio that records which effects are running. */
export function createFakeCallAudio() {
  const runningEffects = new Set<string>();

  function startEffect(name: string) {
    runningEffects.add(name);
    return () => void runningEffects.delete(name);
  }

  const callAudio = {
    isSpeakerOn: false,
    listRunningEffects: () => [...runningEffects],
    startRingtone: () => startEffect('ringtone'),
    startRingback: () => startEffect('ringback'),
    startVoiceSession: () => startEffect('voiceSession'),
    setSpeakerOn: (isSpeakerOn: boolean) => void (callAudio.isSpeakerOn = isSpeakerOn),
  };
  return callAudio;
}
