import type { DownloadTrainingPosterData, DownloadTrainingVideoData, TrainingVideo } from '@/services/api';
import { client } from '@/services/api/generated/client.gen';
import { API_URL } from '@/services/api/http-client';

type AssetRequest = DownloadTrainingVideoData | DownloadTrainingPosterData;

function buildAssetUrl(url: AssetRequest['url'], { id, version }: TrainingVideo): string {
  return client.buildUrl({ url, path: { id }, query: { version }, baseURL: API_URL });
}

export function getVideoUrl(video: TrainingVideo): string {
  return buildAssetUrl('/training-videos/{id}/video.mp4', video);
}

export function getPosterUrl(video: TrainingVideo): string {
  return buildAssetUrl('/training-videos/{id}/poster.jpg', video);
}

/** Formats `seconds` as m:ss. */
export function formatVideoTime(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
}

/** Returns the video after `current` or, when `current` is the last one, the first other unwatched video. */
export function findNextVideo(videos: TrainingVideo[], current: TrainingVideo): TrainingVideo | undefined {
  return videos[videos.indexOf(current) + 1] ?? videos.find((video) => video !== current && !video.isWatched);
}
