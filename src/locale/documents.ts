import { CLIP_RETENTION_DAYS } from '~/domain/sleep/clips';

const DISCLAIMER = `
あさよみは**医療機器ではありません**。

- スコア、眠りの深さ、音の大きさは、マイクの音からの推定です。病気の診断や治療には使えません。
- 睡眠やいびきで気になることがあれば、医師などの専門家にご相談ください。
- 移動時間と出発時刻は目安です。大切な予定の前には、交通機関の情報もご確認ください。
- 電池切れや端末の消音設定によっては、アラームが鳴らないことがあります。
`;

const PRIVACY = `
## 端末の中だけで扱うもの

- マイクの音は端末の中で調べ、サーバーには送りません。
- 録音は「録音を残す」がオンのときだけ保存し、${CLIP_RETENTION_DAYS}日たつと削除します。
- アラーム、レポート、設定は端末に保存します。
- iPhone と iPad では、レポートと録音が端末のバックアップ（iCloud を含む）に入ります。

## ログイン中にサーバーへ送るもの

- ログインに使うメールアドレス
- 予定の場所の文字列、出発地と行き先の位置、到着時刻、移動手段
- バトラーを使うときは、予定の件名と時刻、アラームの時刻、最近の睡眠時間と寝つき、タスクのチェック

## データの削除

「すべてのデータを削除」は、端末のデータと、ログイン中のアカウントを削除します。無料体験を使ったことを示すハッシュ値だけは、くり返しの利用を防ぐためにサーバーに残ります。
`;

const CREDITS = `
## 天気

出典：気象庁ホームページ（https://www.jma.go.jp/）。「府県天気予報」をあさよみが加工して作成しています。

## 場所と移動時間

- 駅と路線：駅データ.jp
- 住所：国土交通省「大字・町丁目レベル位置参照情報」を加工して作成
- 郵便番号と事業所：日本郵便
- 市区町村の位置：© OpenStreetMap contributors（ODbL）
- 都市の人口：GeoNames（CC BY 4.0）
- 空港：OurAirports
- 海岸線：Natural Earth
- 道路の速度：国土交通省「令和3年度 全国道路・街路交通情勢調査」を参考に作成

## そのほか

- 祝日：holiday_jp
- 書体：Zen Maru Gothic（SIL Open Font License 1.1）
`;

export const DOCUMENTS = {
  disclaimer: { title: 'ご利用上の注意', markdown: DISCLAIMER },
  privacy: { title: 'プライバシー', markdown: PRIVACY },
  credits: { title: 'データの出典', markdown: CREDITS },
};
export type DocumentName = keyof typeof DOCUMENTS;
