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
- 予定の場所や検索の文字列、自宅・出発地・行き先の位置、到着時刻、移動手段
- バトラーを使うときは、予定の件名と時刻、アラームの時刻、睡眠の目標、支度の時間、最近の睡眠時間と寝つき、タスクのチェック

## サーバーに保存するもの

- メールアドレスと、ログインやプレミアムの状態
- バトラーのタスクとチェック。通院など予定の種類がわかることはありますが、件名は保存しません。
- 調べた経路（駅名と所要時間）。アカウントとは結びつけず、一時的に保存します。

## データの削除

「すべてのデータを削除」は、端末のデータと、ログイン中のアカウントを削除します。無料体験を使った場合は、くり返しの利用を防ぐため、メールアドレスのハッシュ値がサーバーに残ります。
`;

const CREDITS = `
## 天気

出典：気象庁ホームページ（https://www.jma.go.jp/）。「府県天気予報」をあさよみが加工して作成しています。

## 場所と移動時間

次のデータを、あさよみが加工して作成しています。

- 駅と路線：駅データ.jp（2017年）
- 町名、郵便番号、事業所：日本郵便
- 市区町村の位置：© OpenStreetMap contributors（ODbL）
- 町の位置と人口：GeoNames（CC BY 4.0）
- 町丁目の位置（サーバーに取り込んだ場合）：国土交通省「大字・町丁目レベル位置参照情報」
- 空港の位置：OurAirports
- 海岸線：Natural Earth

道路の速度は、国土交通省「令和3年度 全国道路・街路交通情勢調査」を参考にしています。

## AI が作成したデータ

施設、繁華街、一部の市区町村の位置、新幹線と2017年以降の駅、列車の所要時間と間隔、道路の経路と速度、天気予報の区域の割り当ては、AI が一般的な知識をもとに作成しました。測量や時刻表にもとづくものではなく、実際と異なることがあります。

## そのほか

- 祝日：holiday_jp
- 書体：Zen Maru Gothic（SIL Open Font License 1.1）

## ライセンス

- OpenStreetMap：https://www.openstreetmap.org/copyright
- ODbL：https://opendatacommons.org/licenses/odbl/1-0/
- GeoNames：https://www.geonames.org/
- CC BY 4.0：https://creativecommons.org/licenses/by/4.0/
`;

export const DOCUMENTS = {
  disclaimer: { title: 'ご利用上の注意', markdown: DISCLAIMER },
  privacy: { title: 'プライバシー', markdown: PRIVACY },
  credits: { title: 'データの出典', markdown: CREDITS },
};
export type DocumentName = keyof typeof DOCUMENTS;
