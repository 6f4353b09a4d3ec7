n5-01:
  title: The evening class | Kelas malam | ညနေပိုင်း သင်တန်း
  goal: Say who you are and what you do every day | Menceritakan diri dan kegiatan sehari-hari | ကိုယ့်အကြောင်းနဲ့ နေ့တိုင်းလုပ်တာကို ပြောနိုင်မယ်
  words: 先生[せんせい] 行[い]く 学校[がっこう] 食[た]べる この 日本語[にほんご] する#1157170 今日[きょう] 楽[たの]しい とても 学生[がくせい] 来[く]る 会社[かいしゃ] 忙[いそが]しい 明日[あした] 勉強[べんきょう] 飲[の]む 友達[ともだち] 難[むずか]しい その#1006830 仕事[しごと] 話[はな]す 国[くに] 毎日[まいにち] 新[あたら]しい 見[み]る ご飯[はん] 〜人[じん] 少[すこ]し あの#1000420 分[わ]かる 英語[えいご] 元気[げんき] どの そして 読[よ]む 漢字[かんじ] こちら@pronoun 小[ちい]さい でも
  kanji: 先生学行
  grammar:
    masu: 〜ます
    object-o: 〜を 〜ます
    destination-ni: 〜に 行[い]きます
    masen: 〜ません
    kono-sono-ano: この・その・あの 〜
    i-adjective: 新[あたら]しい 〜
n5-02:
  title: A working day | Sehari bekerja | အလုပ်လုပ်တဲ့ တစ်နေ့တာ
  goal: Tell the time and describe your day | Menyebut jam dan menceritakan hari Anda | အချိန်ပြောပြီး တစ်နေ့တာအကြောင်း ပြောပြနိုင်မယ်
  words: 一[いち] 二[に] 三[さん] 四[よん] 五[ご] 六[ろく] 七[なな] 八[はち] 九[きゅう] 十[じゅう] 〜時[じ]@counter 今[いま] 起[お]きる 朝[あさ] ある#1296400 〜分[ふん]@counter 働[はたら]く 午前[ごぜん] いつも 早[はや]い 半[はん] 寝[ね]る 昨日[きのう] 何時[なんじ] いる#1577980 午後[ごご] 帰[かえ]る 時間[じかん] うち#1191740 眠[ねむ]い 始[はじ]まる 夜[よる] 休[やす]み いつ@pronoun 長[なが]い 終[お]わる 昼[ひる] 毎朝[まいあさ] それから@other 遅[おそ]い
  kanji: 一二三四五
  grammar:
    time-ni: 〜時[じ] に
    mashita: 〜ました・〜ません でした
    place-de: 〜で 働[はたら]きます
    kara-made: 〜から 〜まで
    ga-arimasu-imasu: 〜が あります・います
    time-goro: 〜ごろ
n5-03:
  title: At the station | Di stasiun | ဘူတာမှာ
  goal: Buy a ticket and find your train | Membeli tiket dan mencari kereta | လက်မှတ်ဝယ်ပြီး ရထားရှာနိုင်မယ်
  words: 電車[でんしゃ] 乗[の]る 駅員[えきいん] どのくらい 次[つぎ] 百[ひゃく] 千[せん] 万[まん] 〜円[えん]@counter いくら 買[か]う 入[い]り口[ぐち] 〜番線[ばんせん]@counter 近[ちか]い 一緒[いっしょ]に 降[お]りる 地下鉄[ちかてつ] 待[ま]つ 高[たか]い どう#1008910 出口[でぐち] かかる#1207590 自転車[じてんしゃ] 遠[とお]い もう 歩[ある]く 車[くるま] まだ 便利[べんり] ホーム 着[つ]く 空港[くうこう] 飛行機[ひこうき] すぐ@adverb 安[やす]い
  kanji: 六七八九十
  grammar:
    means-de: 電車[でんしゃ] で
    with-to: 〜と 一緒[いっしょ]に
    direction-e: 〜へ
    about-gurai: 〜ぐらい
    i-adjective-negative: 〜くない です
    ending-ne: 〜ね
n5-04:
  title: At the supermarket | Di supermarket | စူပါမားကတ်မှာ
  goal: Count things, ask the price and pay | Menghitung barang, menanyakan harga, dan membayar | ပစ္စည်းရေတွက်၊ ဈေးမေးပြီး ငွေရှင်းနိုင်မယ်
  words: 一[ひと]つ 二[ふた]つ 三[みっ]つ 四[よっ]つ 五[いつ]つ 六[むっ]つ 七[なな]つ 八[やっ]つ 九[ここの]つ いくつ 店[みせ] 欲[ほ]しい 野菜[やさい] 持[も]つ たくさん@adverb スーパー 払[はら]う 魚[さかな] 〜枚[まい] 白[しろ]い お金[かね] 要[い]る 果物[くだもの] 〜個[こ] 全部[ぜんぶ] いらっしゃいませ 袋[ふくろ] 使[つか]う 重[おも]い 牛乳[ぎゅうにゅう] 買[か]い物[もの]@suru 財布[さいふ] 物[もの] 売[う]る 黒[くろ]い
  kanji: 百千万円白
  grammar:
    counting-things: 〜を 二[ふた]つ
    ga-hoshii: 〜が 欲[ほ]しい です
    ending-yo: 〜よ
    ya-nado: 〜や 〜など
    only-dake: 〜だけ
    contrast-counter-sounds: 一本[いっぽん]・二本[にほん]・三本[さんぼん]
n5-05:
  title: My room | Kamar saya | ကိုယ့်အခန်း
  goal: Describe your home and say where things are | Menggambarkan tempat tinggal dan letak barang | နေအိမ်အကြောင်းနဲ့ ပစ္စည်းတွေ ဘယ်မှာရှိလဲ ပြောနိုင်မယ်
  words: 上[うえ] 机[つくえ] 置[お]く 広[ひろ]い アパート 中[なか] 冷蔵庫[れいぞうこ] 入[はい]る 古[ふる]い 窓[まど] 下[した] ベッド 何[なに]か@pronoun 静[しず]か 隣[となり] 前[まえ] ドア 明[あか]るい 犬[いぬ] 洗[あら]う 外[そと] 台所[だいどころ] 誰[だれ]か 狭[せま]い 時計[とけい] 後[うし]ろ テーブル 〜階[かい] 出[で]る 暗[くら]い そば#1403830 お風呂[ふろ] 電気[でんき] 箱[はこ] テレビ
  kanji: 上下中小
  grammar:
    place-ni-arimasu: 〜に 〜が あります
    position-words: 〜の 上[うえ]・下[した]・中[なか]
    wa-ni-arimasu: 〜は 〜に あります
    na-adjective: 静[しず]か な 〜
    question-word-ka: 何[なに]か・誰[だれ]か
    question-word-mo: 何[なに] も 〜ません
n5-06:
  title: Eating out | Makan di luar | အပြင်မှာ ထမင်းစားမယ်
  goal: Order a meal and say what you do not eat | Memesan makanan dan menyebut yang tidak Anda makan | အစားအသောက်မှာပြီး မစားတာကို ပြောနိုင်မယ်
  words: 料理[りょうり] 作[つく]る 朝[あさ]ご飯[はん] 辛[から]い どんな 豚肉[ぶたにく] 入[い]れる 店員[てんいん] 嫌[きら]い あまり@adverb 一人[ひとり] 二人[ふたり] 〜人[にん] 座[すわ]る 席[せき] 昼[ひる]ご飯[はん] 頼[たの]む 鶏肉[とりにく] 熱[あつ]い スプーン 飲[の]み物[もの] 〜杯[はい] 冷[つめ]たい 食堂[しょくどう] 決[き]める 牛肉[ぎゅうにく] 皿[さら] 大好[だいす]き 塩[しお] よく#1605870 晩[ばん]ご飯[はん] お酒[さけ] 砂糖[さとう] まずい 食[た]べ物[もの]
  kanji: 食飲入出
  grammar:
    ga-suki: 〜が 好[す]き です
    donna: どんな 〜
    amari-negative: あまり 〜ません
    choice-ni-shimasu: 〜に します
    want-tai: 〜たい です
    or-ka: 〜か 〜
n5-07:
  title: The weekend | Akhir pekan | စနေ၊ တနင်္ဂနွေ
  goal: Invite a friend and say how your weekend was | Mengajak teman dan menceritakan akhir pekan | သူငယ်ချင်းကို ဖိတ်ပြီး ပိတ်ရက်အကြောင်း ပြောပြနိုင်မယ်
  words: 月曜日[げつようび] 火曜日[かようび] 水曜日[すいようび] 木曜日[もくようび] 金曜日[きんようび] 土曜日[どようび] 日曜日[にちようび] 何曜日[なんようび] 会[あ]う 暇[ひま] 今週[こんしゅう] 映画[えいが] 遊[あそ]ぶ 面白[おもしろ]い 時々[ときどき] 来週[らいしゅう] 公園[こうえん] 書[か]く にぎやか 掃除[そうじ] 先週[せんしゅう] 音楽[おんがく] 休[やす]む 洗濯[せんたく] 残念[ざんねん] 毎週[まいしゅう] 聞[き]く 図書館[としょかん] 散歩[さんぽ] つまらない 今晩[こんばん] 出[で]かける 喫茶店[きっさてん] 全然[ぜんぜん] 約束[やくそく] 週末[しゅうまつ] 新聞[しんぶん] デパート あさって ゆっくり
  kanji: 火金土今週
  grammar:
    invitation-masen-ka: 〜ません か
    mashou: 〜ましょう
    deshita: 〜でした
    i-adjective-past: 〜かった です
    purpose-ni-iku: 見[み] に 行[い]きます
    reason-kara: 〜から、〜
n5-08:
  title: Family photos | Foto keluarga | မိသားစု ဓာတ်ပုံ
  goal: Introduce your family and describe people | Memperkenalkan keluarga dan menggambarkan orang | မိသားစုကို မိတ်ဆက်ပြီး လူတွေရဲ့ ပုံစံကို ပြောပြနိုင်မယ်
  words: 家族[かぞく] 父[ちち] 写真[しゃしん] 優[やさ]しい 〜歳[さい]@counter 母[はは] 兄[あに] 結婚[けっこん] 若[わか]い 撮[と]る 姉[あね] 子供[こども] 背[せ] 見[み]せる おじさん 妹[いもうと] お父[とう]さん 大学[だいがく] 親切[しんせつ] おばあさん お母[かあ]さん 弟[おとうと] 髪[かみ] 生[う]まれる 男[おとこ] お兄[にい]さん 女[おんな] 会社員[かいしゃいん] 短[みじか]い おばさん#2261500 お姉[ねえ]さん 兄弟[きょうだい] 高校[こうこう] みんな@noun 低[ひく]い
  kanji: 父母女男子
  grammar:
    joining-kute: 〜くて、〜
    joining-de: 親切[しんせつ] で、〜
    feature-wa-ga: 〜は 〜が 〜です
    but-ga: 〜が、〜
    the-one-no: 大[おお]きい の
    contrast-long-vowels: おばさん・おばあさん
n5-09:
  title: Finding the way | Mencari jalan | လမ်းရှာမယ်
  goal: Ask the way and follow directions | Menanyakan jalan dan mengikuti petunjuk arah | လမ်းမေးပြီး လမ်းညွှန်တဲ့အတိုင်း သွားနိုင်မယ်
  words: 右[みぎ] 曲[ま]がる 銀行[ぎんこう] 有名[ゆうめい] 道[みち] 左[ひだり] 渡[わた]る 病院[びょういん] まっすぐ 町[まち] 東[ひがし] 西[にし] 南[みなみ] 北[きた] 地図[ちず] 信号[しんごう]@noun 止[と]まる 郵便局[ゆうびんきょく] 近[ちか]く 危[あぶ]ない 交差点[こうさてん] 教[おし]える 建物[たてもの] 間[あいだ] 多[おお]い 橋[はし] 走[はし]る 交番[こうばん]@noun 〜メートル@counter そちら 角[かど] バス停[てい] どちら 向[む]こう 少[すく]ない
  kanji: 右左東西南北
  grammar:
    path-o: 道[みち] を 渡[わた]ります
    leaving-o: 〜を 出[で]ます・降[お]ります
    contrast-ni-de-o: 公園[こうえん] に・で・を
    between-aida: 〜と 〜の 間[あいだ]
    dictionary-form: 行[い]きます → 行[い]く
    contrast-verb-groups: 帰[かえ]る・食[た]べる・する
n5-10:
  title: On the factory floor | Di pabrik | စက်ရုံထဲမှာ
  goal: Follow instructions, offer help and ask permission | Mengikuti perintah, menawarkan bantuan, dan meminta izin | ညွှန်ကြားချက်ကို လိုက်နာ၊ ကူညီဖို့ ကမ်းလှမ်းပြီး ခွင့်တောင်းနိုင်မယ်
  words: 工場[こうじょう] 開[あ]ける 手[て] 大切[たいせつ] まず 取[と]る 帽子[ぼうし] 急[いそ]ぐ 汚[きたな]い もっと 閉[し]める 手伝[てつだ]う 荷物[にもつ] 軽[かる]い 質問[しつもん] 切[き]る 言[い]う 機械[きかい] 簡単[かんたん] もう少[すこ]し@adverb 押[お]す 立[た]つ ボタン 同[おな]じ@other 気[き]をつける 運[はこ]ぶ つける#1610400 昼休[ひるやす]み 大変[たいへん]@na-adjective はさみ 消[け]す 始[はじ]める 事務所[じむしょ] だめ 失礼[しつれい]します
  kanji: 手言立休
  grammar:
    te-form: 〜て・〜で
    te-kudasai: 〜て ください
    te-sequence: 〜て、〜ます
    te-kara: 〜て から
    offer-mashou-ka: 〜ましょう か
    te-mo-ii: 〜て も いい です
n5-11:
  title: A birthday | Ulang tahun | မွေးနေ့
  goal: Give dates and exchange presents | Menyebut tanggal dan bertukar hadiah | ရက်စွဲပြောပြီး လက်ဆောင် အပေးအယူ လုပ်နိုင်မယ်
  words: 〜月[がつ]@counter 誕生日[たんじょうび] あげる 花[はな] うれしい 一日[ついたち] 二日[ふつか] 三日[みっか] 四日[よっか] 五日[いつか] 六日[むいか] 七日[なのか] 八日[ようか] 九日[ここのか] 十日[とおか] 〜日[にち] 二十日[はつか] 送[おく]る カレンダー すてき 来月[らいげつ] もらう プレゼント おめでとう 〜年[ねん] 今年[ことし] くれる#1269130 歌[うた] 手紙[てがみ] どういたしまして 先月[せんげつ] 歌[うた]う 日[ひ] チョコレート 丸[まる]い 今月[こんげつ] 去年[きょねん] 女[おんな]の子[こ]@noun ハンカチ 寂[さび]しい
  kanji: 年花何来
  grammar:
    recipient-ni: 友達[ともだち] に 送[おく]ります
    ageru: 〜に 〜を あげます
    morau: 〜に 〜を もらいます
    kureru: 〜が 〜を くれます
    contrast-ageru-kureru-morau: あげる・くれる・もらう
    contrast-on-kun: 山[やま]・富士山[ふじさん]
n5-12:
  title: Four seasons | Empat musim | ရာသီလေးခု
  goal: Talk about the weather and compare places | Membicarakan cuaca dan membandingkan tempat | ရာသီဥတုအကြောင်း ပြောပြီး နေရာတွေကို နှိုင်းယှဉ်နိုင်မယ်
  words: 天気[てんき] 雨[あめ] 降[ふ]る 暑[あつ]い 春[はる] 夏[なつ] なる#1375610 海[うみ] 涼[すず]しい 一番[いちばん]@adverb 風[かぜ] 吹[ふ]く 秋[あき] 暖[あたた]かい たぶん 雪[ゆき] 冬[ふゆ] 寒[さむ]い 空[そら] 太陽[たいよう] 曇[くも]り 強[つよ]い 季節[きせつ] 咲[さ]く 〜度[ど] 晴[は]れ 青[あお]い 泳[およ]ぐ だんだん@adverb 桜[さくら] 来年[らいねん] 弱[よわ]い 今朝[けさ] ずっと 悪[わる]い
  kanji: 天気雨空
  grammar:
    than-yori: 〜は 〜より
    dochira-ga: 〜と 〜と どちら が
    no-hou-ga: 〜の ほう が
    ichiban: 〜で 一番[いちばん]
    become-naru: 〜く・〜に なります
    deshou: 〜でしょう
n5-13:
  title: Morning at the care home | Pagi di panti lansia | ဘိုးဘွားရိပ်သာရဲ့ မနက်ခင်း
  goal: Help someone dress and say what people are doing | Membantu orang berpakaian dan menyebut kegiatan yang sedang berlangsung | အဝတ်လဲဖို့ ကူညီပြီး လူတွေ ဘာလုပ်နေလဲ ပြောနိုင်မယ်
  words: 顔[かお] 服[ふく] 着[き]る ピンク 自分[じぶん] 歯[は] 磨[みが]く 靴[くつ] 黄色[きいろ]い 知[し]る シャワー 浴[あ]びる シャツ 眼鏡[めがね] かける#1207610 ズボン はく#1607260 介護[かいご] 丈夫[じょうぶ] 住[す]む 脱[ぬ]ぐ 車[くるま]いす 呼[よ]ぶ 色[いろ] スリッパ 上着[うわぎ] かぶる 石[せっ]けん 皆[みな]さん 太[ふと]い 靴下[くつした] コップ 声[こえ] 庭[にわ] ちょうど@adverb
  kanji: 毎時分半午
  grammar:
    te-iru-action: 〜て います
    te-iru-state: 住[す]んで います・知[し]って います
    te-iru-habit: 毎日[まいにち] 〜て います
    mou-mashita: もう 〜ました
    mada-te-imasen: まだ 〜て いません
    adjective-as-adverb: 早[はや]く・静[しず]か に
n5-14:
  title: At the clinic | Di klinik | ဆေးခန်းမှာ
  goal: Say where it hurts and understand the doctor | Menjelaskan keluhan dan memahami dokter | ဘယ်နေရာနာလဲ ပြောပြီး ဆရာဝန်ပြောတာကို နားလည်နိုင်မယ်
  words: 頭[あたま] 痛[いた]い 医者[いしゃ] 熱[ねつ] どうして おなか 風邪[かぜ] 引[ひ]く 保険証[ほけんしょう] 心配[しんぱい]@suru 目[め] 病気[びょうき]@noun 疲[つか]れる 受付[うけつけ] 〜回[かい] 耳[みみ] たばこ 吸[す]う お大事[だいじ]に 体[からだ] 足[あし] 忘[わす]れる 看護師[かんごし] 気分[きぶん] だから のど 薬局[やっきょく] 出[だ]す 無理[むり] おととい 鼻[はな] せき#1204300 けが 治[なお]る 夕方[ゆうがた]
  kanji: 目耳足見
  grammar:
    doushite: どうして 〜か
    nai-form: 〜ない
    naide-kudasai: 〜ないで ください
    nakereba-narimasen: 〜なければ なりません
    nakute-mo-ii: 〜なくて も いい です
    frequency-ni: 一日[いちにち] に 三回[さんかい]
n5-15:
  title: Free time | Waktu luang | အားလပ်ချိန်
  goal: Talk about hobbies and what you can do | Membicarakan hobi dan kemampuan | ဝါသနာနဲ့ လုပ်တတ်တာတွေကို ပြောနိုင်မယ်
  words: 趣味[しゅみ] できる スポーツ 上手[じょうず] 絵[え] ギター 弾[ひ]く 練習[れんしゅう] 下手[へた] 毎晩[まいばん] 習[なら]う ゲーム 動物[どうぶつ] 得意[とくい]@na-adjective 〜匹[ひき] 描[か]く 雑誌[ざっし] プール かっこいい 〜冊[さつ] 踊[おど]る 漫画[まんが] 鳥[とり] 苦手[にがて] 試合[しあい] 釣[つ]り 登[のぼ]る アニメ いろいろ@na-adjective たいてい@adverb 野球[やきゅう] カラオケ 男[おとこ]の子[こ]@noun ピアノ 話[はなし]
  kanji: 話語読書
  grammar:
    ga-jouzu: 〜が 上手[じょうず] です
    koto-ga-dekiru: 〜こと が できます
    hobby-koto-desu: 趣味[しゅみ] は 〜こと です
    no-ga-suki: 〜の が 好[す]き です
    mae-ni: 〜前[まえ] に
    nagara: 〜ながら
n5-16:
  title: House rules | Aturan tempat tinggal | အိမ်စည်းကမ်း
  goal: Sort the rubbish and get on with the neighbours | Memilah sampah dan rukun dengan tetangga | အမှိုက်ခွဲပစ်ပြီး အိမ်နီးချင်းတွေနဲ့ အဆင်ပြေအောင် နေနိုင်မယ်
  words: ごみ 捨[す]てる 大家[おおや] うるさい 所[ところ] 家賃[やちん] 借[か]りる 玄関[げんかん] 毎月[まいつき] 困[こま]る 階段[かいだん] 止[と]める 瓶[びん] 〜台[だい] 細[ほそ]い 貸[か]す エレベーター 缶[かん] 音[おと] 嫌[いや] 返[かえ]す ペット 開[あ]く 布団[ふとん] 洗濯機[せんたくき] いってきます いってらっしゃい ただいま おかえりなさい 晩[ばん] 閉[し]まる ペットボトル 横[よこ] 不便[ふべん] ほか
  kanji: 電車前後間
  grammar:
    te-wa-ikemasen: 〜て は いけません
    deadline-made-ni: 〜までに
    comparing-wa: 〜は 〜が、〜は 〜
    particle-plus-wa: 〜には・〜では
    contrast-wa-ga: 〜は・〜が
n5-17:
  title: At the city office | Di kantor wali kota | မြို့နယ်ရုံးမှာ
  goal: Fill in a form and send a letter | Mengisi formulir dan mengirim surat | ဖောင်ဖြည့်ပြီး စာပို့နိုင်မယ်
  words: 市役所[しやくしょ] 住所[じゅうしょ] 並[なら]ぶ 必要[ひつよう] 時[とき] 電話[でんわ] 紙[かみ] 貼[は]る 切手[きって] 外国[がいこく] パスポート コピー 渡[わた]す ボールペン 番号[ばんごう] カード なくす 封筒[ふうとう] 外国人[がいこくじん] 厚[あつ]い はがき サイン 〜番[ばん]@counter 正[ただ]しい 夫[おっと] ゼロ 〜週間[しゅうかん] 薄[うす]い お釣[つ]り あちら 生年月日[せいねんがっぴ] 妻[つま] 〜か月[げつ] 違[ちが]う 結構[けっこう]
  kanji: 外国名社会
  grammar:
    te-kudasaimasen-ka: 〜て くださいません か
    how-to-kata: 〜方[かた]
    called-to-iu: 〜という 〜
    when-toki: 〜時[とき]
    shika-nai: 〜しか 〜ません
n5-18:
  title: Before the test | Menjelang ujian | စာမေးပွဲ မတိုင်ခင်
  goal: Ask what a word means and say what you think | Menanyakan arti kata dan menyampaikan pendapat | စကားလုံးအဓိပ္ပာယ် မေးပြီး ကိုယ့်အမြင်ကို ပြောနိုင်မယ်
  words: 教室[きょうしつ] 思[おも]う 言葉[ことば] 易[やさ]しい ひらがな 宿題[しゅくだい] 答[こた]える 辞書[じしょ] 〜ページ@counter 初[はじ]めて 意味[いみ] 覚[おぼ]える 鉛筆[えんぴつ] クラス なぜ 授業[じゅぎょう] 考[かんが]える 問題[もんだい] 消[け]しゴム カタカナ 試験[しけん] 調[しら]べる 留学生[りゅうがくせい] 例[たと]えば パソコン 作文[さくぶん] 頑張[がんば]る 〜語[ご]@other 大事[だいじ] だいたい#1414470@adverb 教科書[きょうかしょ] やる 半分[はんぶん] 変[へん] しかし
  kanji: 校聞新古少
  grammar:
    ta-form: 〜た
    nakatta: 〜なかった
    plain-da: 〜だ・〜だった
    to-omou: 〜と 思[おも]います
    quoting-to-iu: 〜と 言[い]いました
    describing-clause: 昨日[きのう] 買[か]った 本[ほん]
n5-19:
  title: A short trip | Liburan singkat | ခရီးတို
  goal: Plan a trip, give advice and share experiences | Merencanakan perjalanan, memberi saran, dan berbagi pengalaman | ခရီးစီစဉ်၊ အကြံပေးပြီး အတွေ့အကြုံ ပြောပြနိုင်မယ်
  words: 旅行[りょこう] 泊[と]まる 新幹線[しんかんせん] 後[あと] 珍[めずら]しい 温泉[おんせん] 予約[よやく] 船[ふね] 一度[いちど] 持[も]っていく お寺[てら] 飛[と]ぶ 夏休[なつやす]み 緑[みどり] ぜひ お土産[みやげ] 遅[おく]れる チケット 大人[おとな] きっと 神社[じんじゃ] 晴[は]れる コート 〜キロ@counter 大勢[おおぜい] 予定[よてい] 持[も]ってくる 池[いけ] 怖[こわ]い 毎年[まいとし] スーツケース ポケット 茶色[ちゃいろ] どこか@pronoun もうすぐ
  kanji: 駅道高安長
  grammar:
    ta-koto-ga-aru: 〜た こと が あります
    tari-tari: 〜たり 〜たり します
    ta-ato-de: 〜た 後[あと] で
    ta-hou-ga-ii: 〜た ほう が いい です
    nai-hou-ga-ii: 〜ない ほう が いい です
    tsumori: 〜つもり です
n5-20:
  title: Dinner with friends | Makan malam bersama teman | သူငယ်ချင်းတွေနဲ့ ညစာ
  goal: Chat casually and explain your reasons | Mengobrol santai dan menjelaskan alasan | ရင်းရင်းနှီးနှီး စကားပြောပြီး အကြောင်းရင်းကို ရှင်းပြနိုင်မယ်
  words: うん#1001090 僕[ぼく] 笑[わら]う ビール 久[ひさ]しぶり ううん 彼[かれ] すく しょうゆ もちろん 彼女[かのじょ] 渇[かわ]く 卵焼[たまごや]き 今度[こんど] いっぱい#1165670@adverb もしもし メール 泣[な]く 紅茶[こうちゃ] また#1524930 アルバイト バナナ お湯[ゆ] 悲[かな]しい 両親[りょうしん] ニュース サラダ 焼[や]く 苦[にが]い そろそろ みそ汁[しる] こんな うどん ええ 私[わたし]たち
  kanji: 友魚店買多
  grammar:
    casual-question: 行[い]く？・行[い]かない？
    kedo: 〜けど
    n-desu: 〜んです
    without-naide: 〜ないで 〜
