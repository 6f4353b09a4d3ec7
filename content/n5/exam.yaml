reading:
  - lines:
      - この 店[みせ] は 毎週[まいしゅう] 水曜日[すいようび] が 休[やす]み です。
      - でも、今週[こんしゅう] は 水曜日[すいようび] も 開[あ]いて います。木曜日[もくようび] に 休[やす]みます。
    ask: When is the shop closed this week? | Minggu ini tokonya tutup hari apa? | ဒီအပတ် ဆိုင် ဘယ်နေ့ ပိတ်မလဲ။
    right: 木曜日[もくようび]
    wrong:
      - 水曜日[すいようび]
      - 火曜日[かようび]
      - 水曜日[すいようび] と 木曜日[もくようび]
    evidence: 2
  - lines:
      - ミン さん、冷蔵庫[れいぞうこ] に カレー が あります から、食[た]べて ください。
      - ケーキ は 私[わたし] の です。食[た]べないで ください ね。
    ask: What may Min eat? | Apa yang boleh dimakan Min? | ကိုမင်း ဘာစားလို့ ရသလဲ။
    right: カレー だけ
    wrong:
      - ケーキ だけ
      - カレー と ケーキ
      - パン と ケーキ
    evidence: 1
  - lines:
      - いつも 自転車[じてんしゃ] で 会社[かいしゃ] へ 行[い]きます。
      - 今朝[けさ] は 雨[あめ] でした から、バス に 乗[の]りました。帰[かえ]る 時[とき] は 歩[ある]きました。
    ask: How did the writer get to work today? | Hari ini penulis ke kantor dengan cara apa? | ဒီနေ့ စာရေးသူ အလုပ်ကို ဘယ်လို သွားခဲ့သလဲ။
    right: バス で
    wrong:
      - 自転車[じてんしゃ] で
      - 歩[ある]いて
      - 電車[でんしゃ] で
    evidence: 2
  - lines:
      - 白[しろ]い 薬[くすり] は 朝[あさ] と 晩[ばん] に 飲[の]んで ください。
      - ピンク の 薬[くすり] は 熱[ねつ] が ある 時[とき] だけ 飲[の]んで ください。
    ask: It is morning and you have no fever. What do you take? | Sekarang pagi dan Anda tidak demam. Apa yang diminum? | မနက်ပိုင်းဖြစ်ပြီး အဖျားမရှိပါ။ ဘာသောက်ရမလဲ။
    right: 白[しろ]い 薬[くすり] だけ
    wrong:
      - ピンク の 薬[くすり] だけ
      - 白[しろ]い 薬[くすり] と ピンク の 薬[くすり]
      - 何[なに] も 飲[の]みません
    evidence: 1
  - lines:
      - 母[はは] の 誕生日[たんじょうび] に、私[わたし] は 花[はな] を、妹[いもうと] は ハンカチ を あげました。
      - 父[ちち] は ケーキ を 作[つく]りました。
    ask: What did the younger sister give? | Apa yang diberikan adik perempuan? | ညီမလေးက ဘာပေးခဲ့သလဲ။
    right: A handkerchief | Saputangan | လက်ကိုင်ပဝါ
    wrong:
      - Some flowers | Bunga | ပန်း
      - A cake | Kue | ကိတ်မုန့်
      - A letter | Surat | စာ
    evidence: 1
  - lines:
      - 瓶[びん] と 缶[かん] は 火曜日[かようび] の 朝[あさ] に 出[だ]して ください。
      - ペットボトル は 金曜日[きんようび] の 朝[あさ] です。夜[よる] に 出[だ]して は いけません。
    ask: When do you put out cans? | Kapan kaleng dibuang? | သံဘူးတွေကို ဘယ်အချိန် ပစ်ရမလဲ။
    right: 火曜日[かようび] の 朝[あさ]
    wrong:
      - 火曜日[かようび] の 夜[よる]
      - 金曜日[きんようび] の 朝[あさ]
      - 金曜日[きんようび] の 夜[よる]
    evidence: 1
  - lines:
      - 私[わたし] の 部屋[へや] は 駅[えき] から 近[ちか]くて、明[あか]るい です。
      - 少[すこ]し 狭[せま]い です が、家賃[やちん] は 高[たか]くない です。
    ask: What is bad about the room? | Apa kekurangan kamar itu? | အခန်းရဲ့ အားနည်းချက်က ဘာလဲ။
    right: 広[ひろ]くない です
    wrong:
      - 明[あか]るくない です
      - 安[やす]くない です
      - 駅[えき] に 近[ちか]くない です
    evidence: 2
  - lines:
      - 明日[あした] の 試験[しけん] は 鉛筆[えんぴつ] で 書[か]いて ください。ボールペン は だめ です。
      - 辞書[じしょ] と スマホ は かばん に 入[い]れて ください。
    ask: What may you use in the test? | Apa yang boleh dipakai saat ujian? | စာမေးပွဲမှာ ဘာသုံးလို့ ရသလဲ။
    right: 鉛筆[えんぴつ]
    wrong:
      - 辞書[じしょ]
      - スマホ
      - ボールペン
    evidence: 1
  - lines:
      - エマ さん、電車[でんしゃ] が 止[と]まって います。
      - 駅[えき] の 前[まえ] は 寒[さむ]い です から、喫茶店[きっさてん] で 待[ま]って いて ください。映画[えいが] は その 後[あと] で 見[み]ましょう。
    ask: Where should Emma wait? | Di mana Emma harus menunggu? | အမ်မာ ဘယ်မှာ စောင့်ရမလဲ။
    right: At a café | Di kafe | ကော်ဖီဆိုင်မှာ
    wrong:
      - Outside the station | Di depan stasiun | ဘူတာရှေ့မှာ
      - At the cinema | Di bioskop | ရုပ်ရှင်ရုံမှာ
      - On the train | Di kereta | ရထားပေါ်မှာ
    evidence: 2
  - lines:
      - りんご は 一[ひと]つ 百円[ひゃくえん] です。
      - 今日[きょう] だけ、三[みっ]つ で 二百円[にひゃくえん] です。
    ask: How much are three apples tomorrow? | Berapa harga tiga apel besok? | မနက်ဖြန် ပန်းသီး သုံးလုံး ဘယ်လောက် ကျမလဲ။
    right: 三百円[さんびゃくえん]
    wrong:
      - 二百円[にひゃくえん]
      - 百円[ひゃくえん]
      - 六百円[ろっぴゃくえん]
    evidence: 1
  - lines:
      - 日曜日[にちようび] は 海[うみ] へ 行[い]く つもり でした。
      - でも、風[かぜ] が 強[つよ]かった です から、うち で 映画[えいが] を 見[み]ました。
    ask: What did the writer do on Sunday? | Apa yang dilakukan penulis hari Minggu? | တနင်္ဂနွေနေ့မှာ စာရေးသူ ဘာလုပ်ခဲ့သလဲ။
    right: うち に いました
    wrong:
      - 海[うみ] で 泳[およ]ぎました
      - 海[うみ] を 見[み] に 行[い]きました
      - 映画[えいが] を 見[み] に 出[で]かけました
    evidence: 2
  - lines:
      - 工場[こうじょう] に 入[はい]る 前[まえ] に、手[て] を 洗[あら]います。
      - 帽子[ぼうし] は 手[て] を 洗[あら]う 前[まえ] に かぶって ください。マスク は 手[て] を 洗[あら]った 後[あと] で します。
    ask: What do you do first? | Apa yang dilakukan pertama? | ဘာကို အရင်ဆုံး လုပ်ရမလဲ။
    right: 帽子[ぼうし] を かぶります
    wrong:
      - 手[て] を 洗[あら]います
      - マスク を します
      - 工場[こうじょう] に 入[はい]ります
    evidence: 2
  - lines:
      - 兄[あに] は 私[わたし] より 背[せ] が 高[たか]い です。
      - 弟[おとうと] は 兄[あに] より 高[たか]い です。父[ちち] は 私[わたし] と 同[おな]じ です。
    ask: Who is the tallest? | Siapa yang paling tinggi? | ဘယ်သူ အရပ်အရှည်ဆုံးလဲ။
    right: 弟[おとうと]
    wrong:
      - 兄[あに]
      - 父[ちち]
      - 私[わたし]
    evidence: 2
  - lines:
      - 図書館[としょかん] の 本[ほん] は 二週間[にしゅうかん]、雑誌[ざっし] は 一週間[いっしゅうかん] 借[か]りる こと が できます。
      - 辞書[じしょ] と 新聞[しんぶん] は ここ で 読[よ]んで ください。
    ask: What can you take home? | Apa yang boleh dibawa pulang? | ဘာကို အိမ်ယူသွားလို့ ရသလဲ။
    right: 本[ほん] と 雑誌[ざっし]
    wrong:
      - 本[ほん] と 辞書[じしょ]
      - 雑誌[ざっし] と 新聞[しんぶん]
      - 辞書[じしょ] と 新聞[しんぶん]
    evidence: 1
  - lines:
      - 駅[えき] を 出[で]て、橋[はし] を 渡[わた]って ください。右[みぎ] に 銀行[ぎんこう] が あります。
      - 私[わたし] の アパート は その 後[うし]ろ です。
    ask: Where is the flat? | Di mana apartemennya? | တိုက်ခန်း ဘယ်မှာလဲ။
    right: 銀行[ぎんこう] の 後[うし]ろ
    wrong:
      - 駅[えき] の 後[うし]ろ
      - 銀行[ぎんこう] の 右[みぎ]
      - 橋[はし] の 右[みぎ]
    evidence: 2
  - lines:
      - 肉[にく] は 好[す]き です が、豚肉[ぶたにく] は 食[た]べません。
      - 魚[さかな] は あまり 好[す]き じゃありません。辛[から]い 物[もの] も 苦手[にがて] です。
    ask: Which dish suits the writer best? | Masakan mana yang paling cocok untuk penulis? | စာရေးသူနဲ့ အကိုက်ဆုံး ဟင်းက ဘာလဲ။
    right: 辛[から]くない 鶏肉[とりにく] の 料理[りょうり]
    wrong:
      - 辛[から]い 牛肉[ぎゅうにく] の 料理[りょうり]
      - 辛[から]くない 豚肉[ぶたにく] の 料理[りょうり]
      - 辛[から]い 魚[さかな] の 料理[りょうり]
    evidence: 1
  - lines:
      - ケン さん に 自転車[じてんしゃ] を 借[か]りました。
      - 今日[きょう] 返[かえ]したかった です が、ケン さん は いませんでした。明日[あした] また 行[い]きます。
    ask: Which is true? | Mana yang benar? | ဘယ်ဟာ မှန်ပါသလဲ။
    right: The writer still has the bicycle | Sepedanya masih pada penulis | စက်ဘီးက စာရေးသူဆီမှာ ရှိသေးတယ်
    wrong:
      - Ken has the bicycle now | Sepedanya sekarang pada Ken | စက်ဘီးက အခု ကဲန်ဆီမှာ ရှိတယ်
      - The writer met Ken today | Penulis bertemu Ken hari ini | စာရေးသူ ဒီနေ့ ကဲန်နဲ့ တွေ့ခဲ့တယ်
      - Ken will come tomorrow | Ken akan datang besok | ကဲန် မနက်ဖြန် လာမယ်
    evidence: 2
  - lines:
      - 今日[きょう] の 午後[ごご] は エレベーター を 使[つか]う こと が できません。
      - 階段[かいだん] を 使[つか]って ください。明日[あした] の 朝[あさ] から は 大丈夫[だいじょうぶ] です。
    ask: When must you take the stairs? | Kapan harus memakai tangga? | ဘယ်အချိန် လှေကား သုံးရမလဲ။
    right: 今日[きょう] の 午後[ごご]
    wrong:
      - 今日[きょう] の 午前[ごぜん]
      - 明日[あした] の 午後[ごご]
      - 明日[あした] の 午前[ごぜん]
    evidence: 1
  - lines:
      - 去年[きょねん] は 京都[きょうと] へ 行[い]きました。大阪[おおさか] と 東京[とうきょう] も 行[い]った こと が あります。
      - 北海道[ほっかいどう] は まだ です から、今年[ことし] 行[い]きたい です。
    ask: Where has the writer never been? | Ke mana penulis belum pernah pergi? | စာရေးသူ ဘယ်ကို မရောက်ဖူးသေးဘူးလဲ။
    right: 北海道[ほっかいどう]
    wrong:
      - 京都[きょうと]
      - 大阪[おおさか]
      - 東京[とうきょう]
    evidence: 2
  - lines:
      - この 紙[かみ] に 名前[なまえ] と 住所[じゅうしょ] を 書[か]いて ください。
      - 電話[でんわ] 番号[ばんごう] は 書[か]かなくて も いい です。写真[しゃしん] は 要[い]りません。
    ask: What is required? | Apa yang wajib ada? | ဘာတွေ မဖြစ်မနေ လိုသလဲ။
    right: 名前[なまえ] と 住所[じゅうしょ]
    wrong:
      - 名前[なまえ] と 写真[しゃしん]
      - 住所[じゅうしょ] と 電話[でんわ] 番号[ばんごう]
      - 写真[しゃしん] と 電話[でんわ] 番号[ばんごう]
    evidence: 1
  - lines:
      - 毎晩[まいばん] 音楽[おんがく] を 聞[き]きながら 料理[りょうり] を します。
      - ご飯[はん] の 後[あと] で 宿題[しゅくだい] を して、シャワー を 浴[あ]びて から 寝[ね]ます。
    ask: What does the writer do right after dinner? | Apa yang dilakukan penulis tepat setelah makan malam? | ညစာစားပြီးတာနဲ့ စာရေးသူ ဘာလုပ်သလဲ။
    right: 勉強[べんきょう] を します
    wrong:
      - 音楽[おんがく] を 聞[き]きます
      - シャワー を 浴[あ]びます
      - すぐ 寝[ね]ます
    evidence: 2
  - lines:
      - 猫[ねこ] が いません。体[からだ] は 白[しろ]くて、耳[みみ] だけ 黒[くろ]い です。
      - あまり 大[おお]きくない です。見[み]た 人[ひと] は 電話[でんわ] を ください。
    ask: Which cat is missing? | Kucing mana yang hilang? | ဘယ်ကြောင် ပျောက်နေသလဲ။
    right: 耳[みみ] が 黒[くろ]くて 小[ちい]さい 猫[ねこ]
    wrong:
      - 耳[みみ] が 白[しろ]くて 小[ちい]さい 猫[ねこ]
      - 体[からだ] が 黒[くろ]くて 大[おお]きい 猫[ねこ]
      - 体[からだ] が 白[しろ]くて 大[おお]きい 猫[ねこ]
    evidence: 1
  - lines:
      - 先生[せんせい]、昨日[きのう] から 子供[こども] が 病気[びょうき] です。私[わたし] は 元気[げんき] です が、病院[びょういん] へ 行[い]かなければ なりません。
      - 今日[きょう] の 授業[じゅぎょう] は 休[やす]みます。
    ask: Why will the writer miss class? | Mengapa penulis tidak masuk kelas? | စာရေးသူ ဘာကြောင့် အတန်းပျက်မှာလဲ။
    right: 子供[こども] が 病気[びょうき] だ から
    wrong:
      - 自分[じぶん] が 病気[びょうき] だ から
      - 先生[せんせい] が 病気[びょうき] だ から
      - 病院[びょういん] で 働[はたら]く から
    evidence: 1
  - lines:
      - この プール は 大人[おとな] が 五百円[ごひゃくえん]、子供[こども] が 二百円[にひゃくえん] です。
      - 日曜日[にちようび] は、子供[こども] は お金[かね] が 要[い]りません。
    ask: What do one adult and one child pay on Sunday? | Berapa biaya satu dewasa dan satu anak pada hari Minggu? | တနင်္ဂနွေနေ့မှာ လူကြီးတစ်ယောက်နဲ့ ကလေးတစ်ယောက် ဘယ်လောက် ပေးရမလဲ။
    right: 五百円[ごひゃくえん]
    wrong:
      - 七百円[ななひゃくえん]
      - 二百円[にひゃくえん]
      - 千円[せんえん]
    evidence: 2
  - lines:
      - この 時計[とけい] は 古[ふる]い です が、大切[たいせつ] です。
      - 父[ちち] が おじいさん に もらって、去年[きょねん] 私[わたし] に くれました。
    ask: Who has the watch now? | Siapa pemilik jam itu sekarang? | နာရီကို အခု ဘယ်သူ ပိုင်သလဲ။
    right: 私[わたし]
    wrong:
      - 父[ちち]
      - おじいさん
      - 母[はは]
    evidence: 2
  - lines:
      - ひらがな と カタカナ は もう 覚[おぼ]えました。
      - 漢字[かんじ] は 読[よ]む の は 好[す]き です が、書[か]く の は 苦手[にがて] です。
    ask: What does the writer find hard? | Apa yang sulit bagi penulis? | စာရေးသူအတွက် ဘာက ခက်သလဲ။
    right: 漢字[かんじ] を 書[か]く こと
    wrong:
      - 漢字[かんじ] を 読[よ]む こと
      - カタカナ を 書[か]く こと
      - ひらがな を 読[よ]む こと
    evidence: 2
  - lines:
      - 土曜日[どようび] の パーティー の 料理[りょうり] は 私[わたし] が 作[つく]ります。皿[さら] も あります。
      - アニ さん は 飲[の]み物[もの] を、ケン さん は 果物[くだもの] を お願[ねが]いします。
    ask: What should Ani bring? | Apa yang harus dibawa Ani? | အာနီ ဘာယူလာရမလဲ။
    right: ジュース
    wrong:
      - バナナ
      - カレー
      - 皿[さら]
    evidence: 2
  - lines:
      - 私[わたし] の 町[まち] は 夏[なつ] が 長[なが]くて、雨[あめ] が 多[おお]い です。
      - 冬[ふゆ] も 暖[あたた]かい です から、日本[にほん] で 初[はじ]めて 雪[ゆき] を 見[み]ました。
    ask: What is the writer's home town like? | Seperti apa kota asal penulis? | စာရေးသူရဲ့ ဇာတိမြို့က ဘယ်လိုလဲ။
    right: 雪[ゆき] が 降[お]りません
    wrong:
      - 雨[あめ] が 降[お]りません
      - 夏[なつ] が 短[みじか]い です
      - 冬[ふゆ] が 寒[さむ]い です
    evidence: 2
  - lines:
      - 部屋[へや] を 出[で]る 時[とき] は、電気[でんき] と エアコン を 消[け]して ください。
      - 窓[まど] は 閉[し]めないで ください。かぎ は 私[わたし] が かけます。
    ask: What must you do when you leave? | Apa yang harus dilakukan saat keluar? | အခန်းက ထွက်တဲ့အခါ ဘာလုပ်ရမလဲ။
    right: 電気[でんき] を 消[け]します
    wrong:
      - 窓[まど] を 閉[し]めます
      - かぎ を かけます
      - エアコン を つけます
    evidence: 1
  - lines:
      - デパート で 青[あお]い 靴[くつ] を 見[み]ました。すてき でした が、高[たか]かった です。
      - 隣[となり] の 店[みせ] に 安[やす]い 黒[くろ]い 靴[くつ] が ありました から、それ に しました。
    ask: Which shoes did the writer buy? | Sepatu mana yang dibeli penulis? | စာရေးသူ ဘယ်ဖိနပ် ဝယ်ခဲ့သလဲ။
    right: 安[やす]くて 黒[くろ]い 靴[くつ]
    wrong:
      - 高[たか]くて 青[あお]い 靴[くつ]
      - 安[やす]くて 青[あお]い 靴[くつ]
      - 高[たか]くて 黒[くろ]い 靴[くつ]
    evidence: 2
  - lines:
      - 空港[くうこう] まで バス は 一時間[いちじかん]、電車[でんしゃ] は 四十分[よんじゅっぷん] です。
      - タクシー は 三十分[さんじゅっぷん] です が、高[たか]い です。地下鉄[ちかてつ] は 五十分[ごじゅっぷん] かかります。
    ask: Which takes longest? | Mana yang paling lama? | ဘယ်ဟာ အကြာဆုံးလဲ။
    right: バス
    wrong:
      - 電車[でんしゃ]
      - 地下鉄[ちかてつ]
      - タクシー
    evidence: 1
  - lines:
      - 姉[あね] は 前[まえ] は 銀行[ぎんこう] で 働[はたら]いて いました。
      - 結婚[けっこん] して から、高校[こうこう] で 英語[えいご] を 教[おし]えて います。姉[あね] の 夫[おっと] は 医者[いしゃ] です。
    ask: What is the sister's job now? | Apa pekerjaan kakak perempuan sekarang? | အစ်မ အခု ဘာအလုပ် လုပ်သလဲ။
    right: 先生[せんせい]
    wrong:
      - 医者[いしゃ]
      - 銀行[ぎんこう] の 人[ひと]
      - 看護師[かんごし]
    evidence: 2
  - lines:
      - この 公園[こうえん] で 犬[いぬ] と 散歩[さんぽ] して も いい です。弁当[べんとう] を 食[た]べて も いい です。写真[しゃしん] も どうぞ。
      - 池[いけ] で 釣[つ]り を して は いけません。
    ask: What is not allowed in the park? | Apa yang dilarang di taman? | ပန်းခြံထဲမှာ ဘာလုပ်ခွင့် မရှိဘူးလဲ။
    right: 魚[さかな] を 取[と]る こと
    wrong:
      - 犬[いぬ] と 歩[ある]く こと
      - ご飯[はん] を 食[た]べる こと
      - 写真[しゃしん] を 撮[と]る こと
    evidence: 2
  - lines:
      - 今朝[けさ]、財布[さいふ] を なくした と 思[おも]いました。かばん の 中[なか] にも 机[つくえ] の 上[うえ] にも ありませんでした。
      - 昨日[きのう] 着[き]た コート の ポケット に ありました。
    ask: Where was the wallet? | Di mana dompetnya? | ပိုက်ဆံအိတ် ဘယ်မှာ ရှိနေသလဲ။
    right: 服[ふく] の 中[なか]
    wrong:
      - かばん の 中[なか]
      - 机[つくえ] の 上[うえ]
      - ベッド の 下[した]
    evidence: 2
  - lines:
      - ギター の クラス は 月曜日[げつようび] と 金曜日[きんようび] の 夜[よる] です。
      - 初[はじ]めて の 人[ひと] は 土曜日[どようび] の 朝[あさ] に 来[き]て ください。
    ask: When should a beginner come? | Kapan pemula harus datang? | အခုမှ စသင်မယ့်သူ ဘယ်အချိန် လာရမလဲ။
    right: 土曜日[どようび] の 朝[あさ]
    wrong:
      - 月曜日[げつようび] の 夜[よる]
      - 金曜日[きんようび] の 夜[よる]
      - 月曜日[げつようび] の 朝[あさ]
    evidence: 2
  - lines:
      - 温泉[おんせん] の ホテル に 泊[と]まりました。部屋[へや] は 広[ひろ]くて、料理[りょうり] も おいしかった です。
      - でも、隣[となり] の 部屋[へや] が うるさくて、あまり 寝[ね]る こと が できませんでした。
    ask: What was the problem? | Apa masalahnya? | ပြဿနာက ဘာလဲ။
    right: 静[しず]か じゃありませんでした
    wrong:
      - 部屋[へや] が 狭[せま]かった です
      - 料理[りょうり] が まずかった です
      - 温泉[おんせん] が ありませんでした
    evidence: 2
  - lines:
      - 牛乳[ぎゅうにゅう] と 卵[たまご] を 買[か]って ください。
      - パン は 私[わたし] が もう 買[か]いました。野菜[やさい] は まだ たくさん あります。
    ask: What needs to be bought? | Apa yang perlu dibeli? | ဘာဝယ်ဖို့ လိုသလဲ။
    right: 卵[たまご] と 牛乳[ぎゅうにゅう]
    wrong:
      - パン と 牛乳[ぎゅうにゅう]
      - 卵[たまご] と 野菜[やさい]
      - パン と 野菜[やさい]
    evidence: 1
  - lines:
      - クラス に 学生[がくせい] が 十人[じゅうにん] います。
      - 今日[きょう] は 風邪[かぜ] で 三人[さんにん] 休[やす]みました。一人[ひとり] は 遅[おく]れて 来[き]ました。
    ask: How many students came today? | Berapa siswa yang datang hari ini? | ဒီနေ့ ကျောင်းသား ဘယ်နှယောက် လာသလဲ။
    right: 七人[ななにん]
    wrong:
      - 六人[ろくにん]
      - 十人[じゅうにん]
      - 三人[さんにん]
    evidence: 2
  - lines:
      - メール は 早[はや]くて 便利[べんり] です。
      - でも、私[わたし] は 手紙[てがみ] の ほう が 好[す]き です。母[はは] が 書[か]いた 手紙[てがみ] は、寂[さび]しい 時[とき] いつも 読[よ]んで います。
    ask: Which is true? | Mana yang benar? | ဘယ်ဟာ မှန်ပါသလဲ။
    right: The writer prefers letters | Penulis lebih suka surat | စာရေးသူက စာကို ပိုကြိုက်တယ်
    wrong:
      - The writer prefers email | Penulis lebih suka email | စာရေးသူက အီးမေးလ်ကို ပိုကြိုက်တယ်
      - The mother is lonely | Ibunya kesepian | အမေက အထီးကျန်နေတယ်
      - The mother never writes | Ibunya tidak pernah menulis surat | အမေက ဘယ်တော့မှ စာမရေးဘူး
    evidence: 2
  - lines:
      - 家賃[やちん] は 毎月[まいつき] 二十五日[にじゅうごにち] までに 払[はら]って ください。
      - 十二月[じゅうにがつ] だけ は 二十日[はつか] までに お願[ねが]いします。
    ask: What is December's deadline for the rent? | Kapan batas bayar sewa bulan Desember? | ဒီဇင်ဘာလ အိမ်လခကို ဘယ်နေ့ နောက်ဆုံးထား ပေးရမလဲ။
    right: The 20th | Tanggal 20 | ၂၀ ရက်
    wrong:
      - The 25th | Tanggal 25 | ၂၅ ရက်
      - The 12th | Tanggal 12 | ၁၂ ရက်
      - The 2nd | Tanggal 2 | ၂ ရက်
    evidence: 2
  - lines:
      - 眼鏡[めがね] を かけて いる 人[ひと] が 森[もり] さん です。
      - その 隣[となり] の 髪[かみ] が 長[なが]い 人[ひと] が エマ さん で、帽子[ぼうし] を かぶって いる 人[ひと] が 私[わたし] です。
    ask: Which one is Emma? | Yang mana Emma? | အမ်မာက ဘယ်သူလဲ။
    right: The one with long hair | Yang berambut panjang | ဆံပင်ရှည်တဲ့သူ
    wrong:
      - The one with glasses | Yang berkacamata | မျက်မှန်တပ်ထားသူ
      - The one with a hat | Yang bertopi | ဦးထုပ်ဆောင်းထားသူ
      - The one with short hair | Yang berambut pendek | ဆံပင်တိုတဲ့သူ
    evidence: 2
  - lines:
      - 昼[ひる] の 弁当[べんとう] には みそ汁[しる] か お茶[ちゃ] を つけます。
      - サラダ と コーヒー は 百円[ひゃくえん] かかります。
    ask: What can you get without paying extra? | Apa yang bisa didapat tanpa biaya tambahan? | ပိုက်ဆံ ထပ်မပေးဘဲ ဘာရနိုင်သလဲ။
    right: みそ汁[しる]
    wrong:
      - サラダ
      - コーヒー
      - サラダ と お茶[ちゃ]
    evidence: 1
  - lines:
      - 山[やま] の 上[うえ] は 夏[なつ] も 寒[さむ]い です。上着[うわぎ] を 持[も]っていった ほう が いい です。
      - 水[みず] と 食[た]べ物[もの] は 上[うえ] の 店[みせ] で 売[う]って います。傘[かさ] は 危[あぶ]ない です から、使[つか]わないで ください。
    ask: What does the writer advise taking? | Penulis menyarankan membawa apa? | စာရေးသူက ဘာယူသွားဖို့ အကြံပေးသလဲ။
    right: 暖[あたた]かい 服[ふく]
    wrong:
      - 大[おお]きい 傘[かさ]
      - 冷[つめ]たい 水[みず]
      - 昼[ひる] の 弁当[べんとう]
    evidence: 1
  - lines:
      - 今日[きょう] は 九時[くじ] から 仕事[しごと] でした。
      - でも、九時[くじ] に 起[お]きました。急[いそ]いで うち を 出[で]て、十時[じゅうじ] に 着[つ]きました。
    ask: Which is true? | Mana yang benar? | ဘယ်ဟာ မှန်ပါသလဲ။
    right: 一時間[いちじかん] 遅[おく]れました
    wrong:
      - 仕事[しごと] を 休[やす]みました
      - 九時[くじ] に 着[つ]きました
      - 十時[じゅうじ] に 起[お]きました
    evidence: 2
  - lines:
      - 機械[きかい] の 音[おと] が 変[へん] な 時[とき] は、すぐ 赤[あか]い ボタン を 押[お]して ください。
      - それから 石川[いしかわ] さん を 呼[よ]んで ください。自分[じぶん] で 開[あ]けて は いけません。
    ask: The machine sounds odd. What do you do first? | Bunyi mesin aneh. Apa yang pertama dilakukan? | စက်သံ ထူးဆန်းနေရင် ဘာအရင် လုပ်ရမလဲ။
    right: ボタン を 押[お]します
    wrong:
      - 石川[いしかわ] さん を 呼[よ]びます
      - 機械[きかい] を 開[あ]けます
      - 事務所[じむしょ] へ 行[い]きます
    evidence: 1
  - lines:
      - 子供[こども] の 時[とき] は 野球[やきゅう] を して いました。
      - 今[いま] は テレビ で 見[み]る だけ です。休[やす]み の 日[ひ] は 絵[え] を 描[か]いたり、泳[およ]いだり して います。
    ask: What does the writer no longer do? | Apa yang tidak lagi dilakukan penulis? | စာရေးသူ အခု ဘာမလုပ်တော့ဘူးလဲ။
    right: 野球[やきゅう] を する こと
    wrong:
      - 野球[やきゅう] を 見[み]る こと
      - 絵[え] を 描[か]く こと
      - プール で 泳[およ]ぐ こと
    evidence: 2
listening:
  - lines:
      - (woman) 飲[の]み物[もの] は コーヒー と 紅茶[こうちゃ] と ジュース が あります。
      - (man) 今日[きょう] は 暑[あつ]い です から、冷[つめ]たい 紅茶[こうちゃ] を ください。
    ask: What will the man drink? | Apa yang akan diminum si pria? | အမျိုးသား ဘာသောက်မလဲ။
    right: 冷[つめ]たい 紅茶[こうちゃ]
    wrong:
      - 熱[あつ]い 紅茶[こうちゃ]
      - 冷[つめ]たい コーヒー
      - 冷[つめ]たい ジュース
    evidence: 2
  - lines:
      - (man) 映画[えいが] は 三時[さんじ] から です ね。二時半[にじはん] に 会[あ]いましょう か。
      - (woman) 買[か]い物[もの] も したい です から、二時[にじ] は どう です か。
      - (man) いい です よ。
    ask: When will they meet? | Jam berapa mereka bertemu? | ဘယ်အချိန် တွေ့ကြမလဲ။
    right: 二時[にじ]
    wrong:
      - 二時半[にじはん]
      - 三時[さんじ]
      - 三時半[さんじはん]
    evidence: 2
  - lines:
      - (woman) もう 昼[ひる]ご飯[はん] を 食[た]べました か。
      - (woman) 私[わたし] は 今[いま] から です。一緒[いっしょ]に どう です か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: いい です ね。行[い]きましょう。
    wrong:
      - はい、おいしかった でしょう。
      - いいえ、どういたしまして。
      - そう です か。お大事[だいじ]に。
    evidence: 2
  - lines:
      - (man) 掃除[そうじ] を しましょう か。
      - (woman) その 前[まえ] に、ごみ を 捨[す]てて ください。洗濯[せんたく] と 料理[りょうり] は 私[わたし] が します。
    ask: What will the man do first? | Apa yang pertama dilakukan si pria? | အမျိုးသား ဘာအရင် လုပ်မလဲ။
    right: ごみ を 出[だ]します
    wrong:
      - 掃除[そうじ] を します
      - 洗濯[せんたく] を します
      - 料理[りょうり] を 作[つく]ります
    evidence: 2
  - lines:
      - (woman) すみません、この 電車[でんしゃ] は 空港[くうこう] へ 行[い]きます か。
      - (man) いいえ。ここ は 二番線[にばんせん] です。空港[くうこう] は 四番線[よんばんせん] です よ。階段[かいだん] の 向[む]こう です。
    ask: Which platform does the woman need? | Si wanita harus ke jalur berapa? | အမျိုးသမီး ဘယ်စင်္ကြံကို သွားရမလဲ။
    right: 四番線[よんばんせん]
    wrong:
      - 二番線[にばんせん]
      - 一番線[いちばんせん]
      - 七番線[ななばんせん]
    evidence: 2
  - lines:
      - (woman) どう しました か。熱[ねつ] が あります か。
      - (man) 熱[ねつ] は ありません。昨日[きのう] は のど が 痛[いた]かった です が、今日[きょう] は おなか です。
    ask: What is wrong with the man today? | Apa keluhan si pria hari ini? | အမျိုးသား ဒီနေ့ ဘာဖြစ်နေသလဲ။
    right: おなか が 痛[いた]い です
    wrong:
      - のど が 痛[いた]い です
      - 頭[あたま] が 痛[いた]い です
      - 熱[ねつ] が あります
    evidence: 2
  - lines:
      - (man) すみません、ボールペン を 忘[わす]れました。
      - (man) これ を 使[つか]って も いい です か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: ええ、どうぞ。
    wrong:
      - ええ、使[つか]いました。
      - はい、忘[わす]れて ください。
      - いいえ、借[か]りません。
    evidence: 2
  - lines:
      - (man) はさみ は 机[つくえ] の 上[うえ] です か。
      - (woman) いいえ、箱[はこ] に 入[い]れました。箱[はこ] は テレビ の 横[よこ] です。
    ask: Where are the scissors? | Di mana guntingnya? | ကတ်ကြေး ဘယ်မှာလဲ။
    right: 箱[はこ] の 中[なか]
    wrong:
      - 机[つくえ] の 上[うえ]
      - 箱[はこ] の 横[よこ]
      - テレビ の 上[うえ]
    evidence: 2
  - lines:
      - (woman) 切手[きって] を 五枚[ごまい] と、はがき を 二枚[にまい] ください。
      - (man) はい。
      - (woman) あ、すみません。はがき も 五枚[ごまい] に します。
    ask: What does the woman buy? | Apa yang dibeli si wanita? | အမျိုးသမီး ဘာဝယ်သလဲ။
    right: 切手[きって] 五枚[ごまい] と はがき 五枚[ごまい]
    wrong:
      - 切手[きって] 五枚[ごまい] と はがき 二枚[にまい]
      - 切手[きって] 二枚[にまい] と はがき 五枚[ごまい]
      - 切手[きって] 二枚[にまい] と はがき 二枚[にまい]
    evidence: 3
  - lines:
      - (woman) 旅行[りょこう] は どう でした か。
      - (man) 料理[りょうり] も ホテル も よかった です。でも、毎日[まいにち] 雨[あめ] で、富士山[ふじさん] を 見[み]る こと が できませんでした。
    ask: What disappointed the man? | Apa yang mengecewakan si pria? | အမျိုးသား ဘာကို စိတ်ပျက်ခဲ့သလဲ။
    right: 天気[てんき]
    wrong:
      - 料理[りょうり]
      - ホテル
      - 電車[でんしゃ]
    evidence: 2
  - lines:
      - (woman) わあ、大[おお]きい 荷物[にもつ] です ね。
      - (woman) 一[ひと]つ 持[も]ちましょう か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: すみません、お願[ねが]いします。
    wrong:
      - はい、持[も]ちましょう。
      - いいえ、持[も]ちませんでした。
      - どうぞ、いただきます=頂きます。
    evidence: 2
  - lines:
      - (man) 宿題[しゅくだい] は 十[じゅう]ページ です か。
      - (woman) そこ は 今日[きょう] やりました ね。宿題[しゅくだい] は 作文[さくぶん] です。漢字[かんじ] の テスト は 来週[らいしゅう] です。
    ask: What is the homework? | Apa PR-nya? | အိမ်စာက ဘာလဲ။
    right: 作文[さくぶん] を 書[か]きます
    wrong:
      - 教科書[きょうかしょ] を 読[よ]みます
      - 漢字[かんじ] を 書[か]きます
      - テスト を 作[つく]ります
    evidence: 2
  - lines:
      - (man) 郵便局[ゆうびんきょく] は どこ です か。
      - (woman) あの 信号[しんごう] を 左[ひだり] に 曲[ま]がって ください。銀行[ぎんこう] と 病院[びょういん] の 間[あいだ] です。
    ask: How does the man get there? | Bagaimana si pria ke sana? | အမျိုးသား ဘယ်လို သွားရမလဲ။
    right: 信号[しんごう] で 左[ひだり] へ 行[い]きます
    wrong:
      - 信号[しんごう] で 右[みぎ] へ 行[い]きます
      - 銀行[ぎんこう] で 左[ひだり] へ 行[い]きます
      - 病院[びょういん] で 右[みぎ] へ 行[い]きます
    evidence: 2
  - lines:
      - (woman) 兄弟[きょうだい] が います か。
      - (man) 姉[あね] が 二人[ふたり] います。弟[おとうと] が 欲[ほ]しかった です。
      - (woman) 私[わたし] は 兄[あに] と 妹[いもうと] が います。
    ask: Who is in the man's family? | Siapa yang ada di keluarga si pria? | အမျိုးသားရဲ့ မိသားစုမှာ ဘယ်သူ ရှိသလဲ။
    right: お姉[ねえ]さん
    wrong:
      - 弟[おとうと]
      - お兄[にい]さん
      - 妹[いもうと]
    evidence: 2
  - lines:
      - (man) 土曜日[どようび]、カラオケ に 行[い]きません か。
      - (woman) 土曜日[どようび] は アルバイト です。日曜日[にちようび] は どう です か。
      - (man) 午前[ごぜん] は サッカー です が、午後[ごご] は 暇[ひま] です。
    ask: When can both go? | Kapan keduanya bisa pergi? | နှစ်ယောက်လုံး ဘယ်အချိန် သွားနိုင်သလဲ။
    right: 日曜日[にちようび] の 午後[ごご]
    wrong:
      - 日曜日[にちようび] の 午前[ごぜん]
      - 土曜日[どようび] の 午後[ごご]
      - 土曜日[どようび] の 午前[ごぜん]
    evidence: 3
  - lines:
      - (man) もう 八時[はちじ] だ。
      - (man) じゃあ、会社[かいしゃ] に いってきます。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: いってらっしゃい。
    wrong:
      - おかえりなさい。
      - ただいま。
      - いらっしゃいませ=いらっしゃいませ。
    evidence: 2
  - lines:
      - (woman) 明日[あした] の 天気[てんき] です。朝[あさ] は 曇[くも]り です が、昼[ひる] から 晴[は]れる でしょう。
      - (woman) 夜[よる] は 寒[さむ]く なって、雪[ゆき] が 降[ふ]る でしょう。
    ask: What will tomorrow afternoon be like? | Bagaimana cuaca besok siang? | မနက်ဖြန် နေ့လယ် ရာသီဥတု ဘယ်လိုနေမလဲ။
    right: 晴[は]れ
    wrong:
      - 曇[くも]り
      - 雪[ゆき]
      - 雨[あめ]
    evidence: 1
  - lines:
      - (man) どうして 朝[あさ]ご飯[はん] を 食[た]べなかった んです か。時間[じかん] が なかった んです か。
      - (woman) いいえ、早[はや]く 起[お]きた んです が、冷蔵庫[れいぞうこ] に 何[なに] も なかった んです。
    ask: Why did the woman skip breakfast? | Mengapa si wanita tidak sarapan? | အမျိုးသမီး ဘာကြောင့် မနက်စာ မစားခဲ့သလဲ။
    right: 食[た]べ物[もの] が なかった から
    wrong:
      - 時間[じかん] が なかった から
      - 遅[おそ]く 起[お]きた から
      - おなか が 痛[いた]かった から
    evidence: 2
  - lines:
      - (woman) この 黄色[きいろ]い シャツ、いい です ね。もう少[すこ]し 小[ちい]さい の は あります か。
      - (man) 小[ちい]さい の は 白[しろ]い の だけ です。
      - (woman) じゃあ、それ を ください。
    ask: Which shirt does she buy? | Kemeja mana yang dia beli? | သူမ ဘယ်ရှပ်အင်္ကျီ ဝယ်သလဲ။
    right: 小[ちい]さくて 白[しろ]い の
    wrong:
      - 大[おお]きくて 白[しろ]い の
      - 小[ちい]さくて 黄色[きいろ]い の
      - 大[おお]きくて 黄色[きいろ]い の
    evidence: 2
  - lines:
      - (woman) 日本語[にほんご] が 上手[じょうず] です ね。
      - (woman) どのくらい 勉強[べんきょう] しました か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: 一年[いちねん] ぐらい です。
    wrong:
      - 国[くに] の 学校[がっこう] です。
      - 千円[せんえん] ぐらい です。
      - とても 楽[たの]しい です。
    evidence: 2
  - lines:
      - (man) コピー して から、この 紙[かみ] を 森[もり] さん に 渡[わた]して ください。
      - (woman) はい。
      - (man) あ、コピー の 前[まえ] に、ここ に サイン を お願[ねが]いします。
    ask: What will the woman do first? | Apa yang pertama dilakukan si wanita? | အမျိုးသမီး ဘာအရင် လုပ်မလဲ။
    right: 名前[なまえ] を 書[か]きます
    wrong:
      - コピー を します
      - 紙[かみ] を 渡[わた]します
      - 森[もり] さん を 呼[よ]びます
    evidence: 3
  - lines:
      - (woman) 誕生日[たんじょうび] は 四月[しがつ] 八日[ようか] です か。
      - (man) いいえ、七月[しちがつ] です。七月[しちがつ] 四日[よっか] です。
    ask: When is the man's birthday? | Kapan ulang tahun si pria? | အမျိုးသားရဲ့ မွေးနေ့က ဘယ်နေ့လဲ။
    right: July 4 | 4 Juli | ဇူလိုင် ၄ ရက်
    wrong:
      - July 8 | 8 Juli | ဇူလိုင် ၈ ရက်
      - April 8 | 8 April | ဧပြီ ၈ ရက်
      - April 4 | 4 April | ဧပြီ ၄ ရက်
    evidence: 2
  - lines:
      - (man) すてき な かばん です ね。買[か]った んです か。
      - (woman) 姉[あね] が くれました。母[はは] には 靴[くつ] を もらいました。
    ask: How did the woman get the bag? | Bagaimana si wanita mendapat tas itu? | အမျိုးသမီး အိတ်ကို ဘယ်လို ရခဲ့သလဲ။
    right: お姉[ねえ]さん に もらいました
    wrong:
      - お母[かあ]さん に もらいました
      - 自分[じぶん] で 買[か]いました
      - お姉[ねえ]さん に 借[か]りました
    evidence: 2
  - lines:
      - (man) 今日[きょう] は お風呂[ふろ] に 入[はい]らないで ください。
      - (woman) シャワー は いい です か。
      - (man) いい です よ。でも、スポーツ と お酒[さけ] は だめ です。
    ask: What may the woman do today? | Apa yang boleh dilakukan si wanita hari ini? | အမျိုးသမီး ဒီနေ့ ဘာလုပ်လို့ ရသလဲ။
    right: シャワー を 浴[あ]びます
    wrong:
      - お風呂[ふろ] に 入[はい]ります
      - ビール を 飲[の]みます
      - 公園[こうえん] を 走[はし]ります
    evidence: 3
  - lines:
      - (man) 頭[あたま] が 痛[いた]くて、熱[ねつ] も あります。
      - (man) すみません が、今日[きょう] は 帰[かえ]ります。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: そう です か。お大事[だいじ]に。
    wrong:
      - それ は おめでとう。
      - おかえりなさい。
      - どういたしまして。
    evidence: 2
  - lines:
      - (woman) もしもし、今[いま] どこ？ まだ バス の 中[なか]？
      - (man) ううん、もう 降[お]りた。コンビニ で 水[みず] を 買[か]って から、駅[えき] に 行[い]く よ。今[いま]、店[みせ] の 前[まえ]。
    ask: Where is the man now? | Di mana si pria sekarang? | အမျိုးသား အခု ဘယ်မှာလဲ။
    right: コンビニ の 前[まえ]
    wrong:
      - バス の 中[なか]
      - 駅[えき] の 前[まえ]
      - コンビニ の 中[なか]
    evidence: 2
  - lines:
      - (man) ここ に 自転車[じてんしゃ] を 止[と]めて も いい です か。
      - (woman) 玄関[げんかん] の 前[まえ] は 困[こま]ります。庭[にわ] も だめ です。階段[かいだん] の 下[した] に お願[ねが]いします。
    ask: Where will he leave the bicycle? | Di mana dia akan memarkir sepeda? | သူ စက်ဘီးကို ဘယ်မှာ ရပ်မလဲ။
    right: 階段[かいだん] の 下[した]
    wrong:
      - 玄関[げんかん] の 前[まえ]
      - 庭[にわ] の 中[なか]
      - 階段[かいだん] の 前[まえ]
    evidence: 2
  - lines:
      - (woman) 趣味[しゅみ] は ピアノ です か。
      - (man) 聞[き]く の は 好[す]き です が、弾[ひ]く こと は できません。趣味[しゅみ] は 鳥[とり] の 写真[しゃしん] を 撮[と]る こと です。
    ask: What is the man's hobby? | Apa hobi si pria? | အမျိုးသားရဲ့ ဝါသနာက ဘာလဲ။
    right: Photographing birds | Memotret burung | ငှက်ဓာတ်ပုံ ရိုက်တာ
    wrong:
      - Playing the piano | Bermain piano | စန္ဒရား တီးတာ
      - Drawing birds | Menggambar burung | ငှက်ပုံ ဆွဲတာ
      - Singing songs | Bernyanyi | သီချင်းဆိုတာ
    evidence: 2
  - lines:
      - (woman) 来週[らいしゅう]、京都[きょうと] へ 行[い]きます。
      - (woman) 京都[きょうと] へ 行[い]った こと が あります か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: いいえ、一度[いちど] も ありません。
    wrong:
      - はい、来週[らいしゅう] 行[い]きましょう。
      - いいえ、京都[きょうと] に あります。
      - はい、行[い]く つもり です。
    evidence: 2
  - lines:
      - (man) 予約[よやく] を お願[ねが]いします。大人[おとな] が 三人[さんにん] と 子供[こども] が 二人[ふたり] です。
      - (woman) はい。
      - (man) あ、すみません。大人[おとな] は 四人[よにん] でした。
    ask: How many people is the booking for? | Pesanannya untuk berapa orang? | ဘယ်နှယောက်စာ ကြိုမှာတာလဲ။
    right: 六人[ろくにん]
    wrong:
      - 五人[ごにん]
      - 四人[よにん]
      - 三人[さんにん]
    evidence: 3
  - lines:
      - (woman) 塩[しお] を もっと 入[い]れます か。
      - (man) 塩[しお] は もう いい です。砂糖[さとう] も 要[い]りません。しょうゆ を 少[すこ]し お願[ねが]いします。
    ask: What will the woman add? | Apa yang akan ditambahkan si wanita? | အမျိုးသမီး ဘာထပ်ထည့်မလဲ။
    right: しょうゆ
    wrong:
      - 塩[しお]
      - 砂糖[さとう]
      - お湯[ゆ]
    evidence: 2
  - lines:
      - (man) 新[あたら]しい 仕事[しごと] は どう です か。
      - (woman) 朝[あさ] が 早[はや]くて 大変[たいへん] です が、みんな 親切[しんせつ] です。うち から も 近[ちか]い です。仕事[しごと] も 簡単[かんたん] です。
    ask: What is hard about her job? | Apa yang berat dari pekerjaannya? | သူမရဲ့ အလုပ်မှာ ဘာက ပင်ပန်းသလဲ။
    right: 早[はや]く 起[お]きる こと
    wrong:
      - 会社[かいしゃ] が 遠[とお]い こと
      - 人[ひと] が 怖[こわ]い こと
      - 仕事[しごと] が 難[むずか]しい こと
    evidence: 2
  - lines:
      - (man) お茶[ちゃ] を どうぞ。
      - (man) 砂糖[さとう] は 要[い]ります か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: いいえ、結構[けっこう] です。
    wrong:
      - はい、あげました。
      - いいえ、いません。
      - はい、どういたしまして。
    evidence: 2
  - lines:
      - (woman) 夏休[なつやす]み は 国[くに] へ 帰[かえ]ります か。
      - (man) 帰[かえ]りたい です が、飛行機[ひこうき] が 高[たか]い です から、日本[にほん] で 働[はたら]く つもり です。冬[ふゆ] に 帰[かえ]ります。
    ask: What will he do this summer? | Apa yang akan dia lakukan musim panas ini? | သူ ဒီနွေရာသီ ဘာလုပ်မလဲ။
    right: 仕事[しごと] を します
    wrong:
      - 国[くに] へ 帰[かえ]ります
      - 飛行機[ひこうき] に 乗[の]ります
      - 日本[にほん] を 旅行[りょこう] します
    evidence: 2
  - lines:
      - (man) 少[すこ]し 暑[あつ]い です ね。エアコン を つけましょう か。
      - (woman) 風[かぜ] が あります から、窓[まど] を 開[あ]けて ください。ドア は 閉[し]めて ください ね。
    ask: What will the man open or turn on? | Apa yang akan dibuka atau dinyalakan si pria? | အမျိုးသား ဘာကို ဖွင့်မလဲ။
    right: 窓[まど]
    wrong:
      - ドア
      - エアコン
      - 窓[まど] と ドア
    evidence: 2
  - lines:
      - (woman) トイレ は 何階[なんかい] です か。
      - (man) 二階[にかい] には ありません。一階[いっかい] は 今[いま] 掃除[そうじ] して います から、三階[さんがい] へ どうぞ。
    ask: Which floor will she go to? | Dia akan ke lantai berapa? | သူမ ဘယ်အထပ်ကို သွားမလဲ။
    right: 三階[さんがい]
    wrong:
      - 二階[にかい]
      - 一階[いっかい]
      - 四階[よんかい]
    evidence: 2
  - lines:
      - (man) 今度[こんど] みんな で 旅行[りょこう] に 行[い]きます。
      - (man) 山[やま] と 海[うみ] と どちら が いい です か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: 海[うみ] の ほう が いい です。
    wrong:
      - はい、とても いい です。
      - 山[やま] は あちら です。
      - いいえ、海[うみ] じゃありません。
    evidence: 2
  - lines:
      - (man) 写真[しゃしん] と パスポート を 持[も]ってきました。
      - (woman) 写真[しゃしん] は 要[い]りません。パスポート と 保険証[ほけんしょう] を 見[み]せて ください。お金[かね] は 来週[らいしゅう] です。
    ask: What must he show? | Apa yang harus dia tunjukkan? | သူ ဘာပြရမလဲ။
    right: パスポート と 保険証[ほけんしょう]
    wrong:
      - パスポート と 写真[しゃしん]
      - 写真[しゃしん] と 保険証[ほけんしょう]
      - 保険証[ほけんしょう] と お金[かね]
    evidence: 2
  - lines:
      - (woman) 昨日[きのう] の 試合[しあい]、見[み]た？
      - (man) ううん。テレビ で 見[み]たかった けど、疲[つか]れて いた から、晩[ばん]ご飯[はん] も 食[た]べないで 寝[ね]た よ。
    ask: What did the man do last night? | Apa yang dilakukan si pria tadi malam? | အမျိုးသား မနေ့ညက ဘာလုပ်ခဲ့သလဲ။
    right: すぐ 寝[ね]ました
    wrong:
      - テレビ を 見[み]ました
      - 試合[しあい] に 出[で]ました
      - 晩[ばん]ご飯[はん] を 食[た]べました
    evidence: 2
  - lines:
      - (woman) 青木[あおき] さん、散歩[さんぽ] の 前[まえ] に 上着[うわぎ] を 着[き]ましょう。
      - (man) その 前[まえ] に トイレ へ 行[い]きたい です。
      - (woman) はい。じゃあ、靴[くつ] は その 後[あと] で はきましょう。
    ask: What will the man do first? | Apa yang pertama dilakukan si pria? | အမျိုးသား ဘာအရင် လုပ်မလဲ။
    right: トイレ へ 行[い]きます
    wrong:
      - 上着[うわぎ] を 着[き]ます
      - 靴[くつ] を はきます
      - 散歩[さんぽ] に 出[で]ます
    evidence: 2
  - lines:
      - (woman) これ、旅行[りょこう] の お土産[みやげ] です。
      - (woman) おいしい です よ。食[た]べて ください。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: ありがとう。いただきます=頂きます。
    wrong:
      - どうぞ、あげます。
      - どうぞ、食[た]べて ください。
      - いいえ、こちら です。
    evidence: 2
  - lines:
      - (man) この 傘[かさ] です か。
      - (woman) いいえ、私[わたし] の は 赤[あか]くて、もっと 長[なが]い です。あ、その 青[あお]い 傘[かさ] の 隣[となり] の です。
    ask: Which is her umbrella? | Yang mana payungnya? | သူမရဲ့ ထီးက ဘယ်ဟာလဲ။
    right: 長[なが]くて 赤[あか]い 傘[かさ]
    wrong:
      - 短[みじか]くて 赤[あか]い 傘[かさ]
      - 長[なが]くて 青[あお]い 傘[かさ]
      - 短[みじか]くて 青[あお]い 傘[かさ]
    evidence: 2
  - lines:
      - (man) 全部[ぜんぶ] で 八百円[はっぴゃくえん] です。
      - (woman) じゃあ、千円[せんえん] で お願[ねが]いします。袋[ふくろ] は 要[い]りません。
    ask: How much change does she get? | Berapa kembaliannya? | သူမ ပြန်အမ်းငွေ ဘယ်လောက် ရမလဲ။
    right: 二百円[にひゃくえん]
    wrong:
      - 四百円[よんひゃくえん]
      - 八百円[はっぴゃくえん]
      - 百円[ひゃくえん]
    evidence: 1
  - lines:
      - (woman) ケン さん は もう 来[き]ました か。
      - (man) まだ です。電話[でんわ] で、今[いま] 起[お]きた と 言[い]いました。うち で シャワー を 浴[あ]びて から 来[く]る でしょう。
    ask: Where is Ken probably now? | Kira-kira Ken di mana sekarang? | ကဲန် အခု ဘယ်မှာ ရှိလောက်သလဲ။
    right: 自分[じぶん] の うち
    wrong:
      - 電車[でんしゃ] の 中[なか]
      - 学校[がっこう] の 教室[きょうしつ]
      - 駅[えき] の ホーム
    evidence: 2
  - lines:
      - (man) この 漢字[かんじ] は 難[むずか]しい です ね。
      - (man) 読[よ]み方[かた] を 教[おし]えて くださいません か。
    ask: Which is the best reply? | Mana tanggapan yang paling tepat? | ဘယ်လို ပြန်ပြောရင် အသင့်တော်ဆုံးလဲ။
    right: いい です よ。「みなみ」 です。
    wrong:
      - はい、教[おし]えて ください。
      - いいえ、読[よ]みませんでした。
      - 先生[せんせい] に 習[なら]いたい です か。
    evidence: 2
  - lines:
      - (woman) 大阪[おおさか] まで 新幹線[しんかんせん] で 行[い]きます か。
      - (man) 行[い]く 時[とき] は 安[やす]い バス です。帰[かえ]る 時[とき] は 友達[ともだち] の 車[くるま] に 乗[の]ります。
    ask: How will he come back? | Dia pulang naik apa? | သူ ဘာနဲ့ ပြန်လာမလဲ။
    right: 車[くるま]
    wrong:
      - バス
      - 新幹線[しんかんせん]
      - 飛行機[ひこうき]
    evidence: 2
checked: 開[あ]いて 後[あと] 三百円[さんびゃくえん] 六百円[ろっぴゃくえん] 一週間[いっしゅうかん] 辛[から]い 辛[から]くない 鶏肉[とりにく] 四十分[よんじゅっぷん] 三十分[さんじゅっぷん] 五十分[ごじゅっぷん] 上[うえ] 九時[くじ] 描[か]いたり 描[か]く 間[あいだ] 四人[よにん] 一階[いっかい] 三階[さんがい] 八百円[はっぴゃくえん]
