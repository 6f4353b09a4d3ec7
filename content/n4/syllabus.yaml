n4-01:
  title: A new flat | Apartemen baru | အခန်းသစ်
  goal: Compare flats and say what you can and cannot do | Membandingkan apartemen dan menyebut yang bisa dan tidak bisa dilakukan | အခန်းတွေကို နှိုင်းယှဉ်ပြီး လုပ်နိုင်တာ၊ မလုပ်နိုင်တာကို ပြောနိုင်မယ်
  words: 引[ひ]っ越[こ]し 探[さが]す 場所[ばしょ] 十分[じゅうぶん] 見[み]える 近所[きんじょ] 選[えら]ぶ 家具[かぐ] 安全[あんぜん] かなり 畳[たたみ] 聞[き]こえる 駐車場[ちゅうしゃじょう] 立派[りっぱ] 特[とく]に 壁[かべ] 片付[かたづ]ける 水道[すいどう] 無料[むりょう] それに 押[お]し入[い]れ 通[かよ]う マンション 安心[あんしん]@suru 最近[さいきん] 棚[たな] 変[か]える ガス 寮[りょう] 少[すこ]しも@adverb 廊下[ろうか] 建[た]てる カーテン 素晴[すば]らしい 生活[せいかつ] 和室[わしつ] 慣[な]れる ベランダ 〜以上[いじょう] やっと
  kanji: 引場所近家料心建室映
  grammar:
    potential-form: 話[はな]せる・食[た]べられる
    mieru-kikoeru: 〜が 見[み]える・聞[き]こえる
    node: 〜ので
    listing-shi: 〜し、〜し
    sugiru: 〜すぎる
    yasui-nikui: 〜やすい・〜にくい
    make-ku-suru: 〜く・〜に する
n4-02:
  title: Getting to work | Berangkat kerja | အလုပ်သွားတဲ့လမ်း
  goal: Change trains and cope with delays | Berganti kereta dan menghadapi keterlambatan | ရထားပြောင်းစီးပြီး နောက်ကျတဲ့အခါ ဖြေရှင်းနိုင်မယ်
  words: 乗[の]り換[か]える 急行[きゅうこう]@noun もし 交通[こうつう]@noun 普通[ふつう] 間[ま]に合[あ]う 改札[かいさつ] 途中[とちゅう] 急[きゅう] 連絡[れんらく] 混[こ]む 特急[とっきゅう] 事故[じこ] 複雑[ふくざつ] 先[さき]に 通[とお]る 運転[うんてん] 坂[さか] 遅刻[ちこく] なかなか 戻[もど]る 出発[しゅっぱつ] 定期券[ていきけん] 楽[らく] 必[かなら]ず 間違[まちが]える 運転手[うんてんしゅ] 乗[の]り場[ば] 遠[とお]く しばらく 過[す]ぎる 到着[とうちゃく] 寝坊[ねぼう] バイク できるだけ@adverb 迷[まよ]う 終電[しゅうでん] 料金[りょうきん] 通[とお]り 高速道路[こうそくどうろ]
  kanji: 乗急通事運転楽着終
  grammar:
    conditional-to: 〜と、〜
    conditional-tara: 〜たら
    even-if-te-mo: 〜て も
    n-desu-ga: 〜んです が
    tara-ii-desu-ka: 〜たら いい です か
    embedded-question: いつ 〜か 分[わ]かりません
    ka-dou-ka: 〜かどうか
n4-03:
  title: Something is broken | Ada yang rusak | ပစ္စည်းပျက်နေတယ်
  goal: Report a fault and say what has been done | Melaporkan kerusakan dan menyebut yang sudah dikerjakan | ပျက်နေတာကို အကြောင်းကြားပြီး ဘာလုပ်ထားလဲ ပြောနိုင်မယ်
  words: 壊[こわ]れる 故障[こしょう] 落[お]とす スイッチ@noun おかしい 消[き]える 修理[しゅうり] 割[わ]る 床[ゆか] ひどい 落[お]ちる 電池[でんち] 壊[こわ]す ガラス そのまま@adverb 割[わ]れる 暖房[だんぼう]@noun 直[なお]す 引[ひ]き出[だ]し さっき#1005180 汚[よご]れる 道具[どうぐ] 並[なら]べる 固[かた]い 実[じつ]は@adverb 動[うご]く 冷房[れいぼう]@noun 汚[よご]す 隅[すみ] すっかり 外[はず]す 準備[じゅんび] 戻[もど]す 邪魔[じゃま] 原因[げんいん]@noun 点[つ]く 折[お]れる しまう 真[ま]ん中[なか] うまく
  kanji: 理池動真町寒貸顔族
  grammar:
    contrast-transitive-pairs: 〜が 開[あ]く・〜を 開[あ]ける
    resulting-state: 〜が 壊[こわ]れて いる
    te-shimau: 〜て しまう
    te-aru: 〜て ある
    te-oku: 〜て おく
    ta-mama: 〜た まま
    te-sumimasen: 〜て すみません
n4-04:
  title: A taste of home | Masakan kampung halaman | ဇာတိက အရသာ
  goal: Follow a recipe and describe a taste | Mengikuti resep dan menggambarkan rasa | ချက်နည်းအတိုင်း ချက်ပြီး အရသာကို ပြောပြနိုင်မယ်
  words: 味[あじ]@noun 材料[ざいりょう] 混[ま]ぜる 柔[やわ]らかい 最初[さいしょ] におい 米[こめ] 沸[わ]かす 濃[こ]い 鍋[なべ] 油[あぶら] 足[た]りる 玉[たま]ねぎ 酸[す]っぱい 最後[さいご] 包丁[ほうちょう] 焼[や]ける スープ 細[こま]かい 〜グラム 煮[に]る 豆腐[とうふ] 用意[ようい] うまい ほとんど@adverb 冷[ひ]やす フライパン 夕飯[ゆうはん] しょっぱい 残[のこ]る 炒[いた]める 茶[ちゃ]わん 氷[こおり] 新鮮[しんせん] じゃがいも 足[た]す 電子[でんし]レンジ ごちそう@suru 沸[わ]く にんじん
  kanji: 味用意夕飯茶走工肉
  grammar:
    te-miru: 〜て みる
    looks-sou: おいしそう です
    sense-ga-suru: 味[あじ]・におい が する
    material-de-kara: 〜で・〜から 作[つく]る
    zutsu: 〜ずつ
    adjective-sa: 〜さ
    toori-ni: 〜とおり に
n4-05:
  title: Plans for the future | Rencana masa depan | အနာဂတ် အစီအစဉ်
  goal: Talk about your studies, plans and decisions | Membicarakan studi, rencana, dan keputusan | ပညာရေး၊ အစီအစဉ်နဲ့ ဆုံးဖြတ်ချက်တွေကို ပြောနိုင်မယ်
  words: 将来[しょうらい] 受[う]ける 夢[ゆめ] まじめ これから@adverb 卒業[そつぎょう] 続[つづ]ける 研究[けんきゅう] 興味[きょうみ] いつか#1188790 合格[ごうかく] 決[き]まる 文法[ぶんぽう] 一生懸命[いっしょうけんめい] 貯金[ちょきん] 入学[にゅうがく] やめる#1310680 計画[けいかく] 発音[はつおん] やはり 専門[せんもん] 申[もう]し込[こ]む 復習[ふくしゅう] 大学生[だいがくせい] 熱心[ねっしん] 相談[そうだん] あきらめる 会話[かいわ] 再来年[さらいねん] 答[こた]え 予習[よしゅう] 役[やく]に立[た]つ 資格[しかく] 点[てん] 出席[しゅっせき]@suru
  kanji: 研究文計画音門習答
  grammar:
    volitional-form: 行[い]こう・食[た]べよう
    you-to-omou: 〜よう と 思[おも]って いる
    yotei: 〜予定[よてい] です
    koto-ni-suru: 〜こと に する
    koto-ni-naru: 〜こと に なる
    purpose-tame-ni: 〜ため に
    wonder-kana: 〜かな
n4-06:
  title: Good neighbours | Tetangga yang baik | အိမ်နီးချင်းကောင်း
  goal: Ask a favour and thank people for their help | Meminta tolong dan berterima kasih atas bantuan | အကူအညီတောင်းပြီး ကူညီတာကို ကျေးဇူးတင်စကား ပြောနိုင်မယ်
  words: 世話[せわ] 迎[むか]える お礼[れい] 留守[るす]@noun 喜[よろこ]ぶ 紹介[しょうかい] 届[とど]ける 孫[まご] えさ この間[あいだ] 案内[あんない]@suru 連[つ]れていく 奥[おく]さん 丁寧[ていねい] おかげ あいさつ 預[あず]かる 息子[むすこ] 遠慮[えんりょ] たまに 招待[しょうたい] 助[たす]かる 娘[むすめ] 都合[つごう]@noun 包[つつ]む 贈[おく]り物[もの] 届[とど]く ご主人[しゅじん] 代[か]わり 親[した]しい 用事[ようじ] 寄[よ]る お祝[いわ]い 連[つ]れてくる 返事[へんじ]
  kanji: 遠待都合物主親勉春
  grammar:
    te-ageru: 〜て あげる
    te-kureru: 〜て くれる
    te-morau: 〜て もらう
    contrast-favours: 〜て あげる・くれる・もらう
    te-kurete-arigatou: 〜て くれて ありがとう
    te-hoshii: 〜て ほしい
    errand-te-kuru: 買[か]って くる
n4-07:
  title: Staying healthy | Menjaga kesehatan | ကျန်းမာအောင် နေမယ်
  goal: Describe symptoms and changes in your habits | Menjelaskan gejala dan perubahan kebiasaan | ရောဂါလက္ခဏာနဲ့ အလေ့အကျင့် အပြောင်းအလဲကို ပြောပြနိုင်မယ်
  words: 健康[けんこう] 運動[うんどう] 太[ふと]る 具合[ぐあい] なるべく 入院[にゅういん] 眠[ねむ]る 首[くび] 苦[くる]しい 習慣[しゅうかん] 注射[ちゅうしゃ] やせる 腰[こし] かゆい だいぶ 体重[たいじゅう] 測[はか]る 血[ち] お見舞[みま]い 調子[ちょうし] 退院[たいいん] 塗[ぬ]る 指[ゆび] だるい アレルギー 検査[けんさ] 下[さ]がる 歯医者[はいしゃ] 肩[かた] ストレス 倒[たお]れる 胃[い] 目薬[めぐすり] 上[あ]がる インフルエンザ
  kanji: 太院首体重医者薬弱
  grammar:
    kamoshirenai: 〜かもしれない
    purpose-you-ni: 〜ように、〜
    you-ni-suru: 〜ように する
    you-ni-naru: 〜ように なる
    naku-naru: 〜なく なる
    cause-te: 〜て・〜なくて、〜
    tara-dou: 〜たら どう です か
n4-08:
  title: Safety first | Utamakan keselamatan | ဘေးကင်းရေး ပထမ
  goal: Understand signs, orders and warnings at work | Memahami rambu, perintah, dan peringatan di tempat kerja | အလုပ်ခွင်က ဆိုင်းဘုတ်၊ အမိန့်နဲ့ သတိပေးချက်တွေကို နားလည်နိုင်မယ်
  words: 注意[ちゅうい] 触[さわ]る 危険[きけん]@na-adjective 規則[きそく] 絶対[ぜったい] 禁止[きんし] 守[まも]る 場合[ばあい] 手袋[てぶくろ] しっかり 火事[かじ] 逃[に]げる 説明[せつめい] 厳[きび]しい ヘルメット 確認[かくにん] 回[まわ]す 非常口[ひじょうぐち] 力[ちから] ちゃんと 作業[さぎょう] 滑[すべ]る 火[ひ] 知[し]らせる 周[まわ]り 煙[けむり] 下[さ]げる 失敗[しっぱい] 禁煙[きんえん] 決[けっ]して やけど 動[うご]かす 線[せん] 集[あつ]まる マーク@noun
  kanji: 注止明回力作業知働
  grammar:
    imperative-form: 止[と]まれ・逃[に]げろ
    prohibitive-na: 触[さわ]る な
    nasai: 〜なさい
    to-kaite-aru: 〜と 書[か]いて ある
    to-iu-imi: 〜という 意味[いみ] です
    baai: 〜場合[ばあい] は
    you-ni-iu: 〜ように 言[い]う
n4-09:
  title: The shopping street | Di pertokoan | ဈေးဆိုင်တန်းမှာ
  goal: Get advice, compare goods and exchange a purchase | Meminta saran, membandingkan barang, dan menukar belanjaan | အကြံတောင်း၊ ပစ္စည်းနှိုင်းယှဉ်ပြီး ဝယ်ထားတာကို လဲနိုင်မယ်
  words: 値段[ねだん] 比[くら]べる 洋服[ようふく] サイズ 両方[りょうほう] 売[う]り場[ば] 合[あ]う 品物[しなもの] 派手[はで] 別[べつ] レシート 取[と]り替[か]える 赤[あか] きつい 〜以下[いか] 試着[しちゃく] 似合[にあ]う 形[かたち] 人気[にんき] それでは@other 現金[げんきん] 気[き]に入[い]る スカート 黒[くろ] 地味[じみ] 本屋[ほんや] 売[う]れる 指輪[ゆびわ] 割引[わりびき] ぴったり レジ 下着[したぎ] 白[しろ] おしゃれ 〜倍[ばい]@counter
  kanji: 洋服方売品試黒地病
  grammar:
    conditional-ba: 〜ば
    conditional-nara: 〜なら
    contrast-conditionals: と・たら・ば・なら
    hodo-nai: 〜ほど 〜ない
    as-many-as-mo: 一万円[いちまんえん] も
    suggestion-demo: お茶[ちゃ] でも
    question-word-demo: 何[なん] でも・いつ でも
n4-10:
  title: The shift handover | Serah terima sif | အဆိုင်းလွှဲပြောင်းခြင်း
  goal: Report how a resident is and how far the work has got | Melaporkan keadaan penghuni dan kemajuan pekerjaan | ရိပ်သာနေသူရဲ့ အခြေအနေနဲ့ အလုပ်ပြီးစီးမှုကို သတင်းပို့နိုင်မယ်
  words: 食事[しょくじ]@suru 起[お]こす 様子[ようす] 利用者[りようしゃ] たった今[いま] 夜勤[やきん] 着替[きが]える 報告[ほうこく] 背中[せなか] 恥[は]ずかしい 体温[たいおん] 済[す]む 休憩[きゅうけい] シーツ はっきり 記録[きろく]@suru 拭[ふ]く 昼間[ひるま] 不安[ふあん] 腕[うで] 先輩[せんぱい] 転[ころ]ぶ 毛布[もうふ] 昼寝[ひるね] ゆうべ かむ#1209240 つえ 夜中[よなか] ぬるい 残[のこ]す 伝[つた]える ひげ 気持[きも]ち ひざ ぐっすり
  kanji: 起夜昼不持朝写考始
  grammar:
    about-to-tokoro: 〜る ところ です
    te-iru-tokoro: 〜て いる ところ です
    ta-tokoro: 〜た ところ です
    ta-bakari: 〜た ばかり です
    while-aida: 〜て いる 間[あいだ]
    aida-ni: 〜間[あいだ] に
    garu: 〜がる・〜たがる
n4-11:
  title: A typhoon is coming | Topan akan datang | တိုင်ဖွန်း လာတော့မယ်
  goal: Follow a forecast and pass on emergency news | Memahami prakiraan cuaca dan meneruskan berita darurat | မိုးလေဝသခန့်မှန်းချက်ကို နားလည်ပြီး အရေးပေါ်သတင်း ပြန်ပြောနိုင်မယ်
  words: 台風[たいふう] 天気予報[てんきよほう] やむ#1310640 今夜[こんや] 激[はげ]しい 地震[じしん] 揺[ゆ]れる 中止[ちゅうし] ラジオ 今[いま]にも 避難[ひなん] 続[つづ]く 雲[くも] 蒸[む]し暑[あつ]い 屋根[やね] 停電[ていでん] ぬれる 番組[ばんぐみ] 深[ふか]い ずいぶん 津波[つなみ] 変[か]わる 気温[きおん] 無事[ぶじ] 乾[かわ]く 大雨[おおあめ] 光[ひか]る 放送[ほうそう] 真[ま]っ暗[くら] 冷[ひ]える 雷[かみなり] 曇[くも]る 情報[じょうほう] 梅雨[つゆ] 起[お]こる
  kanji: 台風暑送暗質便秋軽
  grammar:
    hearsay-sou: 〜そう です（伝聞[でんぶん]）
    ni-yoru-to: 〜に よる と
    about-to-sou: 今[いま]にも 〜そう です
    contrast-sou: 降[ふ]りそう・降[ふ]る そう
    seems-you: 〜よう です
    hearsay-rashii: 〜らしい
    cause-tame: 〜の ため、〜
n4-12:
  title: At the police box | Di pos polisi | ရဲကင်းမှာ
  goal: Report a loss and explain what happened to you | Melaporkan kehilangan dan menjelaskan kejadian yang dialami | ပစ္စည်းပျောက်တာကို တိုင်ပြီး ကြုံခဲ့ရတာကို ရှင်းပြနိုင်မယ်
  words: 警察[けいさつ] 盗[ぬす]む 忘[わす]れ物[もの] びっくり@suru 確[たし]か 泥棒[どろぼう]@noun 拾[ひろ]う 携帯電話[けいたいでんわ] 怪[あや]しい 叱[しか]る 見[み]つかる 男性[だんせい] 踏[ふ]む 裏[うら] そんな 褒[ほ]める 女性[じょせい] なくなる#1529550 救急車[きゅうきゅうしゃ] すると 見[み]つける 警官[けいかん] 騒[さわ]ぐ 表[おもて] うっかり 気[き]がつく 理由[りゆう] ぶつかる 免許[めんきょ]@noun それで 捕[つか]まえる 迷惑[めいわく] 鳴[な]る 辺[へん] 助[たす]ける
  kanji: 夏冬英頭弟姉借去堂
  grammar:
    passive-form: 〜に 〜られる
    passive-of-trouble: 〜に 〜を 〜られる
    noni: 〜のに
    clause-no-o: 〜の を 忘[わす]れる
    no-wa-desu: 〜の は 〜です
    you-to-suru: 〜よう と する
    hazu: 〜はず です
n4-13:
  title: Between friends | Sesama teman | သူငယ်ချင်းအချင်းချင်း
  goal: Share feelings and make up after a quarrel | Mengungkapkan perasaan dan berbaikan setelah bertengkar | ခံစားချက်ကို ပြောပြပြီး ရန်ဖြစ်ပြီးနောက် ပြန်သင့်မြတ်နိုင်မယ်
  words: けんか#1257040 謝[あやま]る うそ#1172400 ごめん そんなに@adverb 恋人[こいびと] 怒[おこ]る 心[こころ] うらやましい デート 誘[さそ]う 秘密[ひみつ] 幸[しあわ]せ 君[きみ] あんな 別[わか]れる 仲[なか] 楽[たの]しみ がっかり@suru だけど 信[しん]じる 冗談[じょうだん] 彼氏[かれし]@noun つらい こう#1004310 断[ことわ]る 性格[せいかく] 涙[なみだ] おとなしい ところで 驚[おどろ]く おしゃべり 付[つ]き合[あ]う 悔[くや]しい 仕方[しかた]がない@expression
  kanji: 仕妹歌帰低菜兄図漢
  grammar:
    mitai: 〜みたい
    quoting-tte: 〜って
    chau: 〜ちゃう・〜じゃう
    nakya: 〜なきゃ・〜なくちゃ
    teru-toku: 〜てる・〜とく
    toka: 〜とか 〜とか
    question-no: 〜の？
    darou: 〜だろう
n4-14:
  title: The summer festival | Festival musim panas | နွေရာသီ ပွဲတော်
  goal: Describe an event and explain a custom | Menggambarkan acara dan menjelaskan adat | ပွဲအကြောင်း ပြောပြပြီး ဓလေ့ထုံးစံကို ရှင်းပြနိုင်မယ်
  words: 祭[まつ]り 行[おこな]う 花火[はなび] 特別[とくべつ] 参加[さんか] 着物[きもの] 飾[かざ]る 会場[かいじょう] 盛[さか]ん 文化[ぶんか] 踊[おど]り 楽[たの]しむ 正月[しょうがつ] 美[うつく]しい どんどん 歴史[れきし] 開[ひら]く 人形[にんぎょう] 大[おお]きな 見物[けんぶつ] 花見[はなみ]@noun 集[あつ]める 広場[ひろば] コンサート とうとう 浴衣[ゆかた] 祈[いの]る 美術館[びじゅつかん] 小[ちい]さな まるで 打[う]つ 城[しろ] 教会[きょうかい] 西洋[せいよう] 〜中[じゅう]
  kanji: 特別正開広館教度題
  grammar:
    passive-of-things: 〜が 行[おこな]われる
    likeness-you-na: 〜の ような・〜の ように
    stem-hajimeru: 〜始[はじ]める
    stem-owaru: 〜終[お]わる
    stem-tsuzukeru: 〜続[つづ]ける
    stem-dasu: 〜出[だ]す
    mo-mo: 〜も 〜も
n4-15:
  title: Forms and accounts | Formulir dan rekening | စာရွက်စာတမ်းနဲ့ ဘဏ်စာရင်း
  goal: Open an account and renew your papers | Membuka rekening dan memperpanjang dokumen | ဘဏ်စာရင်းဖွင့်ပြီး စာရွက်စာတမ်း သက်တမ်းတိုးနိုင်မယ်
  words: 書類[しょるい] 手続[てつづ]き 下[お]ろす 窓口[まどぐち] 詳[くわ]しい 口座[こうざ] 振[ふ]り込[こ]む はんこ 〜以内[いない] または 給料[きゅうりょう] 確[たし]かめる ビザ 字[じ] 面倒[めんどう] 県[けん] 市[し] 区[く] 東京都[とうきょうと] 村[むら] 税金[ぜいきん] 尋[たず]ねる 暗証番号[あんしょうばんごう] 利用[りよう] 〜以外[いがい] 保険[ほけん] 切[き]れる 大使館[たいしかん] 方法[ほうほう] 平日[へいじつ] 期限[きげん] 預[あず]ける 電気代[でんきだい] 本人[ほんにん] 記入[きにゅう]
  kanji: 以字県市区京村切使
  grammar:
    ni-tsuite: 〜について
    purpose-no-ni: 〜の に 使[つか]う・かかる
    role-to-shite: 〜として
    hitsuyou-ga-aru: 〜必要[ひつよう] が ある
    nai-to-ikenai: 〜ない と いけない
    nakute-wa-ikenai: 〜なくて は いけない
    ba-ii: 〜ば いい
    sometimes-koto-ga-aru: 〜る こと が ある
n4-16:
  title: Growing up | Masa kecil | ငယ်ဘဝ
  goal: Tell childhood stories and say what you were made or allowed to do | Bercerita tentang masa kecil, apa yang disuruh dan diizinkan | ငယ်ဘဝအကြောင်းနဲ့ ခိုင်းခံရတာ၊ ခွင့်ပြုခံရတာတွေကို ပြောပြနိုင်မယ်
  words: 昔[むかし] 育[そだ]てる 親[おや] 自由[じゆう]@na-adjective 頃[ころ] 祖父[そふ] 思[おも]い出[だ]す 小学校[しょうがっこう] おもちゃ 懐[なつ]かしい 赤[あか]ちゃん 似[に]る 田舎[いなか] 家事[かじ] ちっとも 祖母[そぼ] 投[な]げる 中学校[ちゅうがっこう] 反対[はんたい]@suru わがまま 勝[か]つ 思[おも]い出[で] 高校生[こうこうせい] 飼[か]う 数学[すうがく] 亡[な]くなる 教育[きょういく] 水泳[すいえい]@noun 偉[えら]い いとこ#1335290 負[ま]ける 生徒[せいと] 死[し]ぬ 小説[しょうせつ] 我慢[がまん]
  kanji: 自思赤田死説銀犬強
  grammar:
    causative-make: 〜に 〜を 〜させる
    causative-let: 〜させて くれる
    sasete-kudasai: 〜させて ください
    causative-passive: 〜させられる
    nothing-but-bakari: 〜ばかり
    ba-yokatta: 〜ば よかった
    zu-ni: 〜ず に
n4-17:
  title: Into the hills | Mendaki bukit | တောင်ပေါ် တက်မယ်
  goal: Describe scenery and tell the story of a hike | Menggambarkan pemandangan dan menceritakan pendakian | ရှုခင်းကို ဖော်ပြပြီး တောင်တက်ခရီးအကြောင်း ပြောပြနိုင်မယ်
  words: 景色[けしき] 進[すす]む 森[もり] 自然[しぜん] 空気[くうき] 湖[みずうみ] 鳴[な]く 石[いし] 浅[あさ]い 旅館[りょかん] 星[ほし] 植[う]える 林[はやし] 虫[むし] まぶしい 朝日[あさひ] ハイキング 田[た]んぼ 葉[は] 頂上[ちょうじょう] 島[しま] 釣[つ]る 牛[うし] 光[ひかり] 草[くさ] 海岸[かいがん] 暮[く]れる 畑[はたけ] 青[あお] 汗[あせ] 港[みなと] 向[む]かう 枝[えだ] キャンプ 〜おきに#2084550@other
  kanji: 色進森旅林牛光海青
  grammar:
    to-ii: 〜と いい です ね
    discovery-tara: 〜たら、〜た
    ikura-te-mo: いくら 〜て も
    sou-ni-nai: 〜そう に ない
    hazu-ga-nai: 〜はず が ない
    te-yokatta: 〜て よかった
    exclaiming-naa: 〜なあ
n4-18:
  title: An important visitor | Tamu penting | အရေးကြီးတဲ့ ဧည့်သည်
  goal: Welcome a guest and speak respectfully of others | Menyambut tamu dan berbicara hormat tentang orang lain | ဧည့်သည်ကို ကြိုဆိုပြီး သူတစ်ပါးအကြောင်း ရိုရိုသေသေ ပြောနိုင်မယ်
  words: いらっしゃる 社長[しゃちょう] 会議[かいぎ] どなた よろしい おっしゃる お客[きゃく]さん 資料[しりょう] 少々[しょうしょう]@adverb 訪[たず]ねる 召[め]し上[あ]がる 部長[ぶちょう] 出張[しゅっちょう] 方[かた] ようこそ なさる 会議室[かいぎしつ] 名刺[めいし] 失礼[しつれい]@na-adjective 配[くば]る ご覧[らん]になる 課長[かちょう] スーツ お宅[たく] 再来週[さらいしゅう] くださる 敬語[けいご] 社員[しゃいん] ご存[ぞん]じ ビル いただく 残業[ざんぎょう] お子[こ]さん スケジュール@noun 屋上[おくじょう]
  kanji: 員屋紙短歩私元問悪
  grammar:
    honorific-verbs: いらっしゃる・おっしゃる・なさる
    o-ni-naru: お 〜に なる
    honorific-rareru: 〜られます（尊敬[そんけい]）
    honorific-o-kudasai: お 〜 ください
    polite-prefixes: お 〜・ご 〜
    te-kudasaru: 〜て くださる
    te-itadaku: 〜て いただく
n4-19:
  title: The job interview | Wawancara kerja | အလုပ်အင်တာဗျူး
  goal: Make a polite call and speak humbly about yourself | Menelepon dengan sopan dan berbicara merendah tentang diri sendiri | ယဉ်ယဉ်ကျေးကျေး ဖုန်းဆက်ပြီး ကိုယ့်အကြောင်းကို နှိမ့်ချပြောနိုင်မယ်
  words: 面接[めんせつ] 申[もう]す 経験[けいけん] おかげさまで 出身[しゅっしん] 履歴書[りれきしょ] 参[まい]る 店長[てんちょう] 本日[ほんじつ] 勤[つと]める いたす 募集[ぼしゅう] 時給[じきゅう] 緊張[きんちょう] 申[もう]し訳[わけ]ありません 伺[うかが]う 希望[きぼう] 伝言[でんごん] かしこまりました 技術[ぎじゅつ] おる#1577985 機会[きかい] 拝見[はいけん] 構[かま]う パート 差[さ]し上[あ]げる 就職[しゅうしょく] 承知[しょうち] 結果[けっか] 者[もの] 申[もう]し上[あ]げる 担当[たんとう] 翻訳[ほんやく] 後[のち]ほど 自信[じしん]@noun
  kanji: 験集早野声有洗曜鳥
  grammar:
    humble-verbs: 参[まい]る・申[もう]す・いたす
    humble-o-suru: お 〜 する
    de-gozaimasu: 〜でございます
    te-itadakemasen-ka: 〜て いただけません か
    polite-deshou-ka: 〜でしょう か
    to-tsutaete: 〜と 伝[つた]えて ください
    contrast-honorific-humble: なさいます・いたします
n4-20:
  title: The speech contest | Lomba pidato | စကားပြောပြိုင်ပွဲ
  goal: Give your opinion on how life is changing | Menyampaikan pendapat tentang perubahan kehidupan | လူနေမှုဘဝ ပြောင်းလဲလာပုံအပေါ် ကိုယ့်အမြင်ကို တင်ပြနိုင်မယ်
  words: 意見[いけん]@noun 増[ふ]える 世界[せかい] スピーチ 非常[ひじょう]に 社会[しゃかい] 生[い]きる 人口[じんこう] 豊[ゆた]か つまり 発表[はっぴょう] 減[へ]る 経済[けいざい]@noun 時代[じだい] 平和[へいわ] 産業[さんぎょう] 感[かん]じる インターネット 賛成[さんせい] 文章[ぶんしょう] 輸出[ゆしゅつ] 暮[く]らす 関係[かんけい] 科学[かがく] 〜億[おく] 政治[せいじ] 生産[せいさん] 戦争[せんそう] 国際[こくさい] それほど 輸入[ゆにゅう] 法律[ほうりつ] 違[ちが]い 市民[しみん] 競争[きょうそう]@suru
  kanji: 世界発代産民同好住
  grammar:
    change-te-kuru: 〜て きた
    change-te-iku: 〜て いく
    to-iu-koto: 〜という こと
    dake-de-naku: 〜だけ で なく
    to-iwarete-iru: 〜と 言[い]われて いる
    n-ja-nai-ka: 〜ん じゃない か と 思[おも]う
    de-aru: 〜である
    joining-stem: 〜を 読[よ]み、〜
