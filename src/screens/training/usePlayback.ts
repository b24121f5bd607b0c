import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';

const POSITION_POLL_INTERVAL_MS = 500;

function seekPlayer(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

/** Plays `url` as soon as it is ready, and pauses it while the screen is covered. */
export function usePlayback(url: string, onEnd: () => void) {
  const isFocused = useIsFocused();
  const player = useVideoPlayer(url, (newPlayer) => {
    // The videos have no audio track. A muted player may autoplay in a browser and does not interrupt other audio.
    newPlayer.muted = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [hasStarted, setHasStarted] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);

  useEventListener(player, 'playToEnd', onEnd);
  useEventListener(player, 'playingChange', (event) => event.isPlaying && setHasStarted(true));

  useEffect(() => {
    if (!isFocused) player.pause();
    else if (status === 'readyToPlay' && !hasStarted) player.play();
  }, [player, isFocused, status, hasStarted]);

  // The web player never clears its `timeUpdate` timer, so the position is polled here.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => setPositionSeconds(player.currentTime), POSITION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [player, isPlaying]);

  function playFrom(seconds: number): void {
    seekPlayer(player, seconds);
    setPositionSeconds(seconds);
    player.play();
  }

  return {
    player,
    hasStarted,
    hasFailed: status === 'error',
    isLoading: status === 'loading',
    positionSeconds,
    playFrom,
  };
}
