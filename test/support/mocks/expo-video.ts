import { EventEmitter } from 'expo';
import { useState } from 'react';

class MockVideoPlayer extends EventEmitter {
  status = 'loading';
  playing = false;
  currentTime = 0;

  constructor(readonly source: string) {
    super();
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  setStatus(status: string) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

const players: MockVideoPlayer[] = [];

export function getLatestPlayer() {
  return players[players.length - 1];
}

export function createVideoPlayer(source: string) {
  players.push(new MockVideoPlayer(source));
  return getLatestPlayer();
}

export function useVideoPlayer(source: string, setup?: (player: MockVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  });
  return player;
}

export const VideoView = 'VideoView';
