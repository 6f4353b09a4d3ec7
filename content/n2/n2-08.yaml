words:
  工程:
    - production process | tahapan produksi | ထုတ်လုပ်မှု အဆင့်
    - 弁当[べんとう] が できる まで には、 十[じゅう] 以上[いじょう] の 工程[こうてい] が ある。: There are more than ten processes in making a bento.
  整備:
    - maintenance | pemeliharaan | ပြုပြင်ထိန်းသိမ်းခြင်း
    - 機械[きかい] の 整備[せいび] は 毎週[まいしゅう] 土曜日[どようび] に 行[おこな]う。: Machine maintenance is done every Saturday.
  巻き込む:
    - to drag in | menyeret; melibatkan | ဆွဲသွင်းသည်
    - 袖[そで] が 機械[きかい] に 巻[ま]き込[こ]まれない ように 注意[ちゅうい]する。: Take care that your sleeve is not dragged into the machine.
  厳重:
    - strict; tight | ketat | တင်းကျပ်သော
    - 薬品[やくひん] は 鍵[かぎ] を かけて 厳重[げんじゅう] に 管理[かんり]して いる。: Chemicals are locked up and strictly controlled.
  器具:
    - utensil; apparatus | peralatan | ကိရိယာတန်ဆာပလာ
    - 使[つか]った 器具[きぐ] は 熱[あつ]い お湯[ゆ] で 消毒[しょうどく]する。: Used utensils are disinfected in hot water.
  歯車:
    - gear; cog | roda gigi | ခွေးသွားစိပ်
    - 歯車[はぐるま] が 一[ひと]つ 欠[か]けて、 時計[とけい] が 止[と]まった。: One cog chipped and the clock stopped.
  容器:
    - container | wadah | ထည့်စရာဘူး
    - おかず を プラスチック の 容器[ようき] に 詰[つ]める。: We pack the side dishes into plastic containers.
  出荷:
    - shipping out goods | pengiriman barang | ကုန်ပစ္စည်း ထုတ်ပို့ခြင်း
    - できた 弁当[べんとう] は 朝[あさ] 五時[ごじ] に 出荷[しゅっか]される。: The finished bento are shipped at five in the morning.
  不良:
    - defective; poor | cacat; buruk | ချို့ယွင်းခြင်း
    - 部品[ぶひん] の 不良[ふりょう] が 原因[げんいん] で、 製品[せいひん] が 回収[かいしゅう]された。: The product was recalled because of a defective part.
  取り除く:
    - to remove | membuang; menghilangkan | ဖယ်ထုတ်သည်
    - 魚[さかな] の 骨[ほね] を 一本[いっぽん] ずつ 取[と]り除[のぞ]く。: We remove the fish bones one by one.
  危うい:
    - precarious | terancam; nyaris | စိုးရိမ်ရသော
    - この まま では、 会社[かいしゃ] の 将来[しょうらい] が 危[あや]うい。: As things are, the company's future is precarious.
  基準:
    - criterion | kriteria; patokan | စံသတ်မှတ်ချက်
    - この 製品[せいひん] は 国[くに] の 安全[あんぜん] 基準[きじゅん] を 満[み]たして いる。: This product meets the national safety criteria.
  効率:
    - efficiency | efisiensi | ထိရောက်မှုနှုန်း
    - 道具[どうぐ] の 位置[いち] を 変[か]えたら、 作業[さぎょう] の 効率[こうりつ] が 上[あ]がった。: Moving the tools raised the efficiency of the work.
  きっちり:
    - exactly; tightly | pas; rapat | အတိအကျ; စေ့စေ့
    - ご飯[はん] は きっちり 二百[にひゃく] グラム 入[い]れて ください。: Put in exactly two hundred grams of rice.
  徹底:
    - being thorough | menyeluruh; tuntas | ကုန်စင်အောင် လုပ်ခြင်း
    - 食品[しょくひん] の 工場[こうじょう] では 手[て] の 消毒[しょうどく] を 徹底[てってい]して いる。: Food factories are thorough about disinfecting hands.
  防止:
    - prevention | pencegahan | တားဆီးခြင်း
    - 事故[じこ] を 防止[ぼうし]する ため、 二人[ふたり] で 確認[かくにん]する。: To prevent accidents, two people do the check.
  回転:
    - rotation | putaran | လည်ပတ်ခြင်း
    - 回転[かいてん]して いる 部分[ぶぶん] には 絶対[ぜったい] に 触[さわ]るな。: Never touch a part that is rotating.
  締める:
    - to tighten | mengencangkan | တင်းကျပ်စေသည်
    - 緩[ゆる]んだ ねじ を しっかり 締[し]めた。: I tightened the loose screw firmly.
  均一:
    - uniform; even | seragam; merata | တညီတည်းဖြစ်သော
    - 野菜[やさい] を 均一[きんいつ] な 大[おお]きさ に 切[き]る。: Cut the vegetables to a uniform size.
  圧力:
    - pressure | tekanan | ဖိအား
    - 管[くだ] の 中[なか] の 圧力[あつりょく] が 高[たか]く なり すぎて いる。: The pressure inside the pipe has got too high.
  間隔:
    - interval; spacing | jarak; selang | အကွာအဝေး; ကြားကာလ
    - 箱[はこ] は 同[おな]じ 間隔[かんかく] で 並[なら]べて ください。: Line the boxes up at equal intervals.
  異物:
    - foreign object | benda asing | ပြင်ပမှ ပါလာသော အရာ
    - 髪[かみ] など の 異物[いぶつ] が 入[はい]らない ように、 帽子[ぼうし] を かぶる。: We wear caps so that hair and other foreign objects do not get in.
  量産:
    - mass production | produksi massal | အမြောက်အမြား ထုတ်လုပ်ခြင်း
    - 量産[りょうさん]できれば、 値段[ねだん] は もっと 下[さ]がる。: If it can be mass-produced, the price will fall further.
  見落とす:
    - to overlook | luput melihat | မျက်စိလျှမ်းသည်
    - 急[いそ]いで いて、 小[ちい]さな 傷[きず] を 見落[みお]とした。: In my hurry I overlooked a small scratch.
  精密:
    - precise | presisi | အသေးစိတ် တိကျသော
    - 精密[せいみつ] な 機械[きかい] は 振動[しんどう] に 弱[よわ]い。: Precision machines are sensitive to vibration.
  油断:
    - letting one's guard down | lengah | သတိလက်လွတ်ဖြစ်ခြင်း
    - 慣[な]れた 作業[さぎょう] でも、 油断[ゆだん]する と けが を する。: Even in a familiar task, you get hurt if you let your guard down.
  センサー:
    - sensor | sensor | အာရုံခံကိရိယာ
    - 人[ひと] が 近[ちか]づく と、 センサー が 反応[はんのう]して 止[と]まる。: When someone comes near, the sensor reacts and it stops.
  標準:
    - standard; normal level | standar | ပုံမှန်စံ
    - 標準[ひょうじゅん] の サイズ より 少[すこ]し 大[おお]きい 箱[はこ] を 使[つか]う。: We use a box a little larger than the standard size.
  稼働:
    - being in operation | beroperasi | စက်လည်ပတ်ခြင်း
    - この 工場[こうじょう] は 夜[よる] も 休[やす]む こと なく 稼働[かどう]して いる。: This factory operates through the night without a break.
  製作:
    - making (equipment) | pembuatan | ပြုလုပ်ထုတ်လုပ်ခြင်း
    - 兄[あに] の 会社[かいしゃ] は 農業[のうぎょう] の 機械[きかい] を 製作[せいさく]して いる。: My brother's company makes farm machinery.
  ずれる:
    - to slip out of place | bergeser | နေရာလွဲသည်
    - 印刷[いんさつ] の 位置[いち] が 少[すこ]し 右[みぎ] に ずれて いる。: The print has slipped slightly to the right.
  もろい:
    - brittle | rapuh | ကြွပ်ဆတ်သော
    - 古[ふる]く なった プラスチック は もろくて、 すぐ 割[わ]れる。: Old plastic is brittle and cracks easily.
  規格:
    - specification | spesifikasi baku | စံချိန်စံညွှန်း
    - 規格[きかく] に 合[あ]わない 野菜[やさい] は 安[やす]く 売[う]られる。: Vegetables that do not meet the specification are sold cheaply.
  作動:
    - being triggered; working | berfungsi; aktif | စက်အလုပ်လုပ်ခြင်း
    - 煙[けむり] で 安全[あんぜん] 装置[そうち] が 作動[さどう]した。: The smoke triggered the safety device.
  ライン:
    - production line | lini produksi | ထုတ်လုပ်ရေးလိုင်း
    - 異常[いじょう] が あれば、 すぐ ライン を 止[と]めて ください。: If anything is wrong, stop the line at once.
  寸前:
    - on the verge of | sesaat sebelum | ဖြစ်လုဆဲဆဲ
    - 車[くるま] は 壁[かべ] に ぶつかる 寸前[すんぜん] で 止[と]まった。: The car stopped on the verge of hitting the wall.
  ねじる:
    - to twist | memuntir | လိမ်သည်
    - 袋[ふくろ] の 口[くち] を ねじって から 縛[しば]る。: Twist the neck of the bag and then tie it.
  入念:
    - painstaking | cermat | စေ့စပ်သေချာသော
    - 出発[しゅっぱつ] の 前[まえ] に、 タイヤ を 入念[にゅうねん] に 点検[てんけん]した。: I inspected the tyres painstakingly before setting off.
  再発:
    - recurrence | terulang; kambuh | ပြန်ဖြစ်ခြင်း
    - 事故[じこ] の 再発[さいはつ] を 防[ふせ]ぐ 方法[ほうほう] を 話[はな]し合[あ]った。: We discussed how to prevent a recurrence of the accident.
  破損:
    - breakage | kerusakan fisik | ကျိုးပဲ့ပျက်စီးခြင်း
    - 届[とど]いた 皿[さら] が 二枚[にまい] 破損[はそん]して いた。: Two of the plates arrived broken.
  手抜き:
    - cutting corners | kerja asal-asalan | ဖြစ်ကတတ်ဆန်း လုပ်ခြင်း
    - 見[み]えない 所[ところ] でも 手抜[てぬ]き は しない。: I do not cut corners even where it will not show.
  再三:
    - time and again | berkali-kali | အကြိမ်ကြိမ်
    - 再三[さいさん] 注意[ちゅうい]した のに、 彼[かれ] は 手袋[てぶくろ] を しない。: I have warned him time and again, but he will not wear gloves.
  誤差:
    - margin of error | selisih ukur | တိုင်းတာမှု ကွာဟချက်
    - 五[ご] グラム まで の 誤差[ごさ] は 問題[もんだい] ありません。: An error of up to five grams is no problem.
  過熱:
    - overheating | panas berlebih | အပူလွန်ခြင်း
    - エンジン が 過熱[かねつ]して、 煙[けむり] が 出[で]た。: The engine overheated and gave off smoke.
  引っ込む:
    - to draw back | masuk kembali; mundur | နောက်ဆုတ်ဝင်သွားသည်
    - ボタン を 押[お]す と、 針[はり] が 中[なか] に 引[ひ]っ込[こ]む。: When you press the button, the needle draws back inside.
  万全:
    - fully prepared | siap sepenuhnya | အပြည့်အဝ ပြင်ဆင်ထားသော
    - 台風[たいふう] に 備[そな]えて、 万全[ばんぜん] の 対策[たいさく] を 取[と]った。: We took every possible measure against the typhoon.
  鉄板:
    - iron plate; griddle | pelat besi | သံပြား
    - 熱[あつ]い 鉄板[てっぱん] の 上[うえ] で 肉[にく] を 焼[や]く。: We grill the meat on a hot iron plate.
  保管:
    - safekeeping | penyimpanan | သိမ်းဆည်းထားခြင်း
    - 点検[てんけん] の 記録[きろく] は 三年[さんねん] 保管[ほかん]する。: Inspection records are kept for three years.
  運搬:
    - hauling | pengangkutan | သယ်ယူခြင်း
    - 重[おも]い 材料[ざいりょう] は 二人[ふたり] で 運搬[うんぱん]して ください。: Heavy materials should be hauled by two people.
  予備:
    - spare | cadangan | အရန်
    - 電池[でんち] が 切[き]れた 時[とき] の ため に、 予備[よび] を 持[も]って いく。: I take a spare in case the battery runs out.
  並行:
    - in parallel | sejajar; bersamaan | တစ်ပြိုင်တည်း
    - 二[ふた]つ の 作業[さぎょう] を 並行[へいこう]して 進[すす]める。: We carry out the two tasks in parallel.
  突っ込む:
    - to thrust into | menyodokkan; menerobos | ထိုးထည့်သည်
    - ポケット に 手[て] を 突[つ]っ込[こ]んだ まま 歩[ある]く な。: Do not walk with your hands thrust in your pockets.
  正常:
    - normal; working properly | normal | ပုံမှန်ဖြစ်သော
    - 修理[しゅうり] の 後[あと]、 機械[きかい] は 正常[せいじょう] に 動[うご]いて いる。: Since the repair, the machine has been running normally.
  超過:
    - exceeding | kelebihan dari batas | ကျော်လွန်ခြင်း
    - 荷物[にもつ] の 重量[じゅうりょう] が 制限[せいげん] を 超過[ちょうか]して いる。: The weight of the load exceeds the limit.
  回数:
    - number of times | jumlah kali; frekuensi | အကြိမ်အရေအတွက်
    - 夏[なつ] は 掃除[そうじ] の 回数[かいすう] を 増[ふ]やす。: In summer we increase the number of cleanings.
kanji:
  程:
    - extent | kadar; tingkat | အတိုင်းအတာ
    - <Present> one <rice stalk> to the tax collector, and he can judge the <extent> of your harvest.
  巻:
    - scroll | gulungan | စာလိပ်
    - A <husband> with hair like <feelers> shows how to roll <oneself> up in a blanket, just like a <scroll>.
  危:
    - dangerous | berbahaya | အန္တရာယ်ရှိ
    - A <crouching figure> peers over the edge with <misfortune> waiting below. It looks <dangerous>.
  準:
    - standard | patokan | စံ
    - Each <small bird> gets exactly <ten> drops of <water>, because that is the <standard>.
  防:
    - defend | mencegah | ကာကွယ်
    - Pile up a <hill> in the enemy's <direction> to <defend> the village.
  均:
    - even | rata | ညီညာ
    - <Hug> a slab of <ice> and drag it over the <soil> until the ground is <even>.
  圧:
    - pressure | tekanan | ဖိအား
    - The <soil> beneath a <cliff> bears enormous <pressure>.
  異:
    - different | berbeda | ကွဲပြား
    - We planted the <rice field> <together>, yet every row came up <different>.
  精:
    - refined | murni; halus | သန့်စင်
    - Polish <rice> until it gleams almost <blue>, and it is truly <refined>.
  損:
    - loss | rugi | အရှုံး
    - One <member> slips a <hand> into the club's cash box, and everyone takes a <loss>.
  抜:
    - pull out | mencabut | ဆွဲနုတ်
    - Your <friend> is stuck in the mud, so you give a <hand> to <pull out> his boots.
  誤:
    - error | kesalahan | အမှား
    - The <words> on the order for <kimono cloth> said ten rolls, not one. What an <error>!
  突:
    - thrust | menusuk; menubruk | ထိုးဆောင့်
    - Something <big> bursts out of a <hole> with a sudden <thrust>.
  超:
    - exceed | melampaui | ကျော်လွန်
    - When the emperor sends to <summon> you, you <run> fast enough to <exceed> every limit.
grammar:
  zaru-o-enai:
    means: have no choice but to | terpaksa | မလုပ်လို့ မဖြစ်တော့ဘူး
    formation: ない-stem + ざる を 得[え]ない (する becomes せざる)
    explain: Says that circumstances force you to do what you would rather not. It is formal, and common in reports and the news.
    mistake:
      wrong: 出荷[しゅっか] を 中止[ちゅうし]しざる を 得[え]ない。
      right: 出荷[しゅっか] を 中止[ちゅうし]せざる を 得[え]ない。
      why: する is irregular and becomes せざる.
    neighbour:
      〜しか ない: しか ない can also show a positive resolve; ざる を 得[え]ない always shows reluctance.
    examples:
      - 部品[ぶひん] が 破損[はそん]した ので、 ライン を 止[と]め<ざる を 得[え]ない>。: A part has broken, so we have no choice but to stop the line.
      - 原料[げんりょう] が 高[たか]く なり、 値段[ねだん] を 上[あ]げ<ざる を 得[え]なかった>。: Raw materials got dearer, and we had no choice but to raise prices.
      - これ は 手抜[てぬ]き だ と 言[い]わ<ざる を 得[え]ません>。: I am forced to say that this is corner-cutting.
    exercises:
      - choose:
          基準[きじゅん] に 合[あ]わない 物[もの] は <捨[す]てざる> を 得[え]ない。: We have no choice but to throw away anything that fails the criteria.
        wrong:
          捨[す]てるざる: ざる joins the ない-stem, not the dictionary form.
          捨[す]てないざる: ざる replaces ない.
      - choose:
          人[ひと] が 足[た]りず、 日曜日[にちようび] も 働[はたら]かざる <を 得[え]ない>。: We are short of people, so I have no choice but to work on Sunday too.
        wrong:
          を 得[え]る: The pattern is always negative in form.
          に 済[す]む: This belongs to ず に 済[す]む, “be spared”.
      - type:
          納期[のうき] を <延期[えんき]せざる> を 得[え]ない。: We have no choice but to put back the delivery date.
        from: 延期[えんき]する
        why: する becomes せざる.
      - order:
          証拠[しょうこ] が ある 以上[いじょう]、 <ミス を / 認[みと]めざる / を / 得[え]ない>。: Since there is proof, I have no choice but to admit the mistake.
  uru-enai:
    means: can happen; cannot happen | mungkin; mustahil terjadi | ဖြစ်နိုင်; မဖြစ်နိုင်
    forms: 得[う]る
    formation: ます-stem + 得[う]る (also read える); negative 得[え]ない
    explain: Says that something is or is not within the range of possibility. It is not about a person's skill. The negative and the past are always read with え.
    mistake:
      wrong: 私[わたし] は 日本語[にほんご] が 話[はな]し 得[う]る。
      right: 私[わたし] は 日本語[にほんご] が 話[はな]せる。
      why: For a learned ability, use the potential form.
    neighbour:
      〜かねない: かねない warns of one bad result; 得[う]る states a possibility coolly, good or bad.
    examples:
      - どんな 工場[こうじょう] でも、 事故[じこ] は 起[お]こり <得[う]る>。: Accidents can happen in any factory.
      - 誤差[ごさ] が ゼロ という こと は あり <得[え]ない>。: An error of zero is impossible.
      - 考[かんが]え <得[う]る> 原因[げんいん] を 全部[ぜんぶ] 調[しら]べた。: We looked into every conceivable cause.
    exercises:
      - choose:
          ベテラン でも、 見落[みお]とす こと は <あり> 得[う]る。: Even an old hand can overlook something.
        wrong:
          ある: 得[う]る follows the ます-stem.
          あって: 得[う]る does not follow the て-form.
      - choose:
          これ は 誰[だれ] も 予想[よそう]し <得[え]なかった> 故障[こしょう] だ。: This is a breakdown that nobody could have foreseen.
        wrong:
          得[え]た: With 誰[だれ] も the verb must be negative.
          かねなかった: かねない warns that something might be done.
      - type:
          小[ちい]さな 油断[ゆだん] も、 火災[かさい] の 原因[げんいん] に <なり> 得[う]る。: Even a small lapse can be the cause of a fire.
        from: なる
        why: Use the ます-stem before 得[う]る.
      - order:
          <そんな / こと は / あり / 得[え]ない>。: Such a thing is impossible.
  ni-mo-kakawarazu:
    means: in spite of | kendati | ဖြစ်ပါလျက်
    forms: かかわらず
    formation: noun or plain form + にも かかわらず
    explain: States a fact, and then a result that goes against it. It is a formal のに, and shows surprise, blame or gratitude. No request or plan follows it.
    mistake:
      wrong: 雨[あめ] にも かかわらず、 明日[あした] は 来[き]て ください。
      right: 雨[あめ] でも、 明日[あした] は 来[き]て ください。
      why: The pattern joins two facts, so a request cannot follow.
    neighbour:
      〜に かかわらず: Without も it means “irrespective of”, and follows a range and not a fact.
    examples:
      - 再三[さいさん] 注意[ちゅうい]した <にも かかわらず>、 同[おな]じ ミス が 起[お]きた。: In spite of repeated warnings, the same mistake occurred.
      - 深夜[しんや] <にも かかわらず>、 担当者[たんとうしゃ] が 整備[せいび] に 来[き]て くれた。: In spite of the late hour, the person in charge came to do the maintenance.
      - 異常[いじょう] が あった <にも かかわらず>、 センサー は 作動[さどう]しなかった。: Although there was a fault, the sensor was not triggered.
    exercises:
      - choose:
          入念[にゅうねん] に 点検[てんけん]した <にも かかわらず>、 故障[こしょう]した。: In spite of a painstaking inspection, it broke down.
        wrong:
          だけ あって: This introduces a result that fits.
          限[かぎ]り では: This means “as far as”.
      - choose:
          大雨[おおあめ] にも かかわらず、 出荷[しゅっか] は <遅[おく]れなかった>。: In spite of the heavy rain, shipping was not delayed.
        wrong:
          遅[おく]れた: A delay is what you would expect, so there is no contrast.
          遅[おく]れる な: An order cannot follow the pattern.
      - order:
          <熱[ねつ] が / ある / にも / かかわらず>、 彼[かれ] は 出勤[しゅっきん]した。: In spite of having a fever, he came to work.
      - type:
          先月[せんげつ] 部品[ぶひん] を <交換[こうかん]した> にも かかわらず、 また 音[おと] が する。: Although we replaced the part last month, the noise is back.
        from: 交換[こうかん]する
        why: The fact lies in the past, so use the plain past.
  te-wa-naranai:
    means: must never | tidak boleh (aturan) | လုံးဝ မလုပ်ရ
    formation: て-form + は ならない
    explain: Forbids something as a matter of law, rule or principle. It addresses people in general, and is stiffer than て は いけない.
    mistake:
      wrong: 機械[きかい] に 触[さわ]る は ならない。
      right: 機械[きかい] に 触[さわ]って は ならない。
      why: The prohibition is built on the て-form.
    neighbour:
      〜なくて は ならない: "With a negative verb it turns into a duty: “must do”."
    examples:
      - 稼働[かどう] 中[ちゅう] の 機械[きかい] に 手[て] を 入[い]れ<て は ならない>。: You must never put your hand into a machine that is running.
      - この 事故[じこ] を 決[けっ]して 忘[わす]れ<て は なりません>。: We must never forget this accident.
      - 食品[しょくひん] に 異物[いぶつ] が 入[はい]る など、 あっ<て は ならない> こと だ。: A foreign object in food is something that must never happen.
    exercises:
      - choose:
          安全[あんぜん] 装置[そうち] を <外[はず]して> は ならない。: You must never remove the safety device.
        wrong:
          外[はず]さなくて: This would mean that you must remove it.
          外[はず]す: は ならない needs the て-form.
      - choose:
          効率[こうりつ] の ため に 点検[てんけん] を 怠[おこた]って <は ならない>。: You must never neglect inspection for the sake of efficiency.
        wrong:
          も 差[さ]し支[つか]えない: This gives permission.
          たまらない: This follows feelings and means “unbearably”.
      - type:
          私物[しぶつ] を ライン に <持[も]ち込[こ]んで> は ならない。: Personal items must not be brought on to the line.
        from: 持[も]ち込[こ]む
        why: The て-form of a verb in む ends in んで.
      - order:
          <記録[きろく] を / 消[け]して / は / ならない>。: Records must never be erased.
  kara-suru-to:
    means: judging from | dilihat dari | ကို ကြည့်ရတာ
    formation: noun + から する と (から すれば)
    explain: Names the clue on which you base a guess. The sentence ends with ようだ, らしい, だろう or the like. After a person it gives that person's viewpoint.
    mistake:
      wrong: この 音[おと] から する と、 修理[しゅうり]しました。
      right: この 音[おと] から する と、 修理[しゅうり] が 必要[ひつよう] な ようだ。
      why: What follows is a judgement, not a report of what you did.
    neighbour:
      〜に よる と: に よる と passes on what a source said; から する と is your own inference.
    examples:
      - この 音[おと] <から する と>、 歯車[はぐるま] が ずれて いる ようだ。: Judging from this noise, a cog has slipped.
      - 焦[こ]げた におい <から すれば>、 原因[げんいん] は 過熱[かねつ] だろう。: Judging from the burnt smell, the cause is probably overheating.
      - 石川[いしかわ] さん の 表情[ひょうじょう] <から する と>、 検査[けんさ] に 合格[ごうかく]した らしい。: Judging from Mr Ishikawa's face, we have passed the inspection.
    exercises:
      - choose:
          箱[はこ] の 状態[じょうたい] <から する と>、 運搬[うんぱん] 中[ちゅう] に 落[お]とした ようだ。: Judging from the state of the box, it was dropped in transit.
        wrong:
          から と いって: This means “just because”.
          にも かかわらず: This means “in spite of”.
      - choose:
          空[そら] の 様子[ようす] から する と、 午後[ごご] は <雨[あめ] に なり そう だ>。: Judging from the sky, it looks like rain this afternoon.
        wrong:
          雨[あめ] に なり なさい: An order cannot follow a clue.
          雨[あめ] に なりたい: A wish is not an inference.
      - order:
          <あの / 話[はな]し方[かた] / から / する と>、 彼[かれ] は 大阪[おおさか] の 人[ひと] だろう。: Judging from the way he talks, he is probably from Osaka.
      - spot:
          この 数字[すうじ] <から> する と、 圧力[あつりょく] は 正常[せいじょう] だ と 思[おも]う。: Judging from these figures, I think the pressure is normal.
        error: まで
        why: The clue is the starting point, so it takes から.
  ni-kagitte:
    means: just when; of all people | justru pada saat; khusus (dia) | ကျမှ
    forms: 限[かぎ]って
    formation: noun + に 限[かぎ]って
    explain: "Complains that bad luck picks exactly the worst time. With a person and a negative, it shows trust instead: “she of all people would not”."
    mistake:
      wrong: 急[いそ]いで いる 時[とき] に 限[かぎ]り、 いつも 電車[でんしゃ] が 遅[おく]れて 嫌[いや] に なる。
      right: 急[いそ]いで いる 時[とき] に 限[かぎ]って、 いつも 電車[でんしゃ] が 遅[おく]れて 嫌[いや] に なる。
      why: に 限[かぎ]り announces a rule; a complaint about bad timing needs に 限[かぎ]って.
    neighbour:
      〜に 限[かぎ]り: に 限[かぎ]り is the neutral “only” of notices.
    examples:
      - 忙[いそが]しい 日[ひ] <に 限[かぎ]って>、 機械[きかい] が 故障[こしょう]する。: The machine breaks down just on the busy days.
      - 予備[よび] が ない 時[とき] <に 限[かぎ]って>、 電池[でんち] が 切[き]れる。: The battery runs out just when I have no spare.
      - ミン さん <に 限[かぎ]って>、 手抜[てぬ]き を する はず が ない。: Min of all people would never cut corners.
    exercises:
      - choose:
          傘[かさ] を 忘[わす]れた 日[ひ] <に 限[かぎ]って>、 雨[あめ] が 降[ふ]る。: It rains just on the days when I forget my umbrella.
        wrong:
          に 限[かぎ]らず: This means “not only”.
          を 除[のぞ]いて: This would mean that it rains on all the other days.
      - choose:
          うち の 子[こ] に 限[かぎ]って、 うそ を <言[い]う はず が ない>。: My child of all people would never lie.
        wrong:
          言[い]う に 違[ちが]いない: This says that the child surely lies.
          言[い]わざる を 得[え]ない: This says that the child is forced to lie.
      - order:
          <早[はや]く 帰[かえ]りたい / 日[ひ] / に / 限[かぎ]って>、 残業[ざんぎょう] を 頼[たの]まれる。: I am asked to work late just on the days when I want to go home early.
      - spot:
          油断[ゆだん]した 時[とき] <に> 限[かぎ]って、 事故[じこ] は 起[お]きる。: Accidents happen just when you let your guard down.
        error: で
        why: 限[かぎ]って takes に.
passages:
  fault-report:
    title: A report on a near miss | Laporan kejadian nyaris celaka | မတော်တဆ ဖြစ်လုနီးမှု အစီရင်ခံစာ
    lines:
      - ¶ 異物[いぶつ] の 発見[はっけん] に 関[かん]して の 報告[ほうこく]: Report on the discovery of a foreign object
      - ¶ 六日[むいか] の 午前[ごぜん] 四時[よじ]、 出荷[しゅっか] 寸前[すんぜん] の 弁当[べんとう] から、 小[ちい]さな プラスチック が 見[み]つかった。: At 4 a.m. on the 6th, a small piece of plastic was found in a bento on the verge of being shipped.
      - 直[ただ]ちに ライン を 止[と]めた が、 ほか の 容器[ようき] にも 入[はい]って いる こと が あり 得[う]る ため、 その 夜[よる] に 作[つく]った 八百個[はっぴゃっこ] を すべて 捨[す]てざる を 得[え]なかった。: The line was stopped at once, but as there could have been pieces in other containers, we had no choice but to discard all 800 made that night.
      - ¶ 調査[ちょうさ] の 結果[けっか]、 ご飯[はん] を 混[ま]ぜる 器具[きぐ] の 先[さき] が 破損[はそん]して いる こと が 分[わ]かった。: Investigation showed that the tip of the utensil for mixing rice had broken.
      - 表面[ひょうめん] の 状態[じょうたい] から する と、 熱[あつ]い お湯[ゆ] で 消毒[しょうどく] を 繰[く]り返[かえ]す うちに、 もろく なった と 考[かんが]えられる。: Judging from its surface, it is thought to have become brittle through repeated disinfection in hot water.
      - センサー は 正常[せいじょう] だった が、 金属[きんぞく] に しか 反応[はんのう]しない もの である。: The sensor was working properly, but it reacts only to metal.
      - ¶ 作業[さぎょう] の 前[まえ] に 規定[きてい] の とおり 点検[てんけん] を 行[おこな]った にも かかわらず、 担当者[たんとうしゃ] は この 傷[きず] を 見落[みお]とした。: In spite of making the required inspection before work, the person in charge overlooked the crack.
      - しかし、 これ を 個人[こじん] の 油断[ゆだん] や 手抜[てぬ]き として 終[お]わらせて は ならない。: However, this must not be written off as one person's carelessness or corner-cutting.
      - 器具[きぐ] は ご飯[はん] と 同[おな]じ 白[しろ] で、 誰[だれ] が 入念[にゅうねん] に 見[み]て も 気[き]づき にくかった から である。: The utensil was the same white as the rice, so it would have been hard for anyone to notice, however carefully they looked.
      - ¶ 再発[さいはつ] を 防止[ぼうし]する ため、 器具[きぐ] は すべて 青[あお]い もの に 変[か]える。: To prevent a recurrence, all utensils will be changed to blue ones.
      - また、 傷[きず] の 有無[うむ] に かかわらず 半年[はんとし] ごとに 交換[こうかん]し、 予備[よび] を 倉庫[そうこ] に 保管[ほかん]して おく。: They will also be replaced every six months whether damaged or not, with spares kept in the storeroom.
      - 点検[てんけん] の 回数[かいすう] を 増[ふ]やす 案[あん] も 出[で]た が、 効率[こうりつ] が 下[さ]がる わりに 効果[こうか] が 小[ちい]さい ため、 今回[こんかい] は 採用[さいよう]しない。: More frequent inspections were also proposed, but will not be adopted this time, as they would do little for the efficiency lost.
    questions:
      - ask: 器具[きぐ] が 壊[こわ]れた 原因[げんいん] は 何[なん] だ と 考[かんが]えられて います か。
        right: 何度[なんど] も 熱[ねつ] を 加[くわ]えた こと
        wrong:
          - 金属[きんぞく] に 強[つよ]く ぶつけた こと
          - 消毒[しょうどく] を 怠[おこた]って いた こと
          - 倉庫[そうこ] に 長[なが]く 置[お]いた こと
        evidence: 5
      - ask: 傷[きず] を 見落[みお]とした こと について、 書[か]いた 人[ひと] は どう 考[かんが]えて います か。
        right: 器具[きぐ] の 色[いろ] に 問題[もんだい] が あった。
        wrong:
          - 担当者[たんとうしゃ] の 態度[たいど] に 問題[もんだい] が あった。
          - センサー が 故障[こしょう]して いた の が 悪[わる]い。
          - 点検[てんけん] を しなかった の が 悪[わる]い。
        evidence: 9
      - ask: これから 行[おこな]う こと は どれ です か。
        right: 壊[こわ]れて いない 器具[きぐ] も、 決[き]まった 時期[じき] に 取[と]り替[か]える。
        wrong:
          - 器具[きぐ] を 点検[てんけん]する 回数[かいすう] を、 今[いま] より 多[おお]く する。
          - プラスチック にも 反応[はんのう]する センサー を 取[と]り付[つ]ける。
        evidence: 11
dialogues:
  odd-noise:
    title: An odd noise | Bunyi aneh | ထူးဆန်းတဲ့ အသံ
    scene: factory
    lines:
      - (min) エマ さん、 整備[せいび] に 来[き]て くれて 助[たす]かります。 注文[ちゅうもん] が 多[おお]い 日[ひ] に 限[かぎ]って、 ふた の 位置[いち] が ずれる んです。: Emma, thanks for coming to do the maintenance. Just on the days with big orders, the lids slip out of place.
      - (emma) この 音[おと] から する と、 歯車[はぐるま] です ね。 ねじ を 締[し]める だけ では 直[なお]りません。: Judging from this noise, it is a cog. Tightening the screws will not fix it.
      - (min) 回転[かいてん] を 遅[おそ]く すれば、 夕方[ゆうがた] まで 稼働[かどう]できません か。: If we slow the rotation, can't we run it until evening?
      - (emma) 過熱[かねつ]して 火[ひ] が 出[で]る こと も あり 得[え]ます。 止[と]めざる を 得[え]ません ね。: It could overheat and even catch fire. We have no choice but to stop it.
      - (min) 予備[よび] の 歯車[はぐるま] なら あります。 交換[こうかん] に どの くらい かかります か。: We do have a spare cog. How long will it take to replace?
      - (emma) 冷[ひ]える の を 待[ま]つ の に 二十分[にじゅっぷん]、 交換[こうかん] に 三十分[さんじゅっぷん] です。 熱[あつ]い うちに 触[さわ]って は ならない 規則[きそく] な んです。: Twenty minutes to let it cool and thirty to replace it. The rule is that it must not be touched while hot.
      - (min) では、 修理[しゅうり] と 並行[へいこう]して、 みんな で 手[て] で ふた を します。 出荷[しゅっか] は 遅[おく]らせたく ない ので。: Then in parallel with the repair, we will all put the lids on by hand. I do not want to delay shipping.
      - (emma) すごい。 手[て] で やって いる にも かかわらず、 間隔[かんかく] が きっちり 均一[きんいつ] です ね。: Amazing. Even though you are doing it by hand, the spacing is perfectly even.
      - (min) 石川[いしかわ] さん には 言[い]わないで ください。 機械[きかい] は 要[い]らない と 言[い]い かねません から。: Don't tell Mr Ishikawa. He might well say we do not need the machine.
    questions:
      - ask: 機械[きかい] が また 使[つか]える ように なる まで、 どの くらい かかります か。
        right: 五十分[ごじゅっぷん]
        wrong:
          - 二十分[にじゅっぷん]
          - 三十分[さんじゅっぷん]
          - 夕方[ゆうがた] まで
        evidence: 6
      - ask: 修理[しゅうり] の 間[あいだ]、 男[おとこ]の人[ひと] は どう します か。
        right: 機械[きかい] を 使[つか]わず に 作業[さぎょう] を 続[つづ]ける。
        wrong:
          - 機械[きかい] を ゆっくり 動[うご]かし続[つづ]ける。
          - 新[あたら]しい 歯車[はぐるま] を 買[か]い に 行[い]く。
          - 出荷[しゅっか] が 遅[おく]れる と 連絡[れんらく]する。
        evidence: 7
checked: 管[くだ] 後[あと] 得[う]る 四時[よじ] 八百個[はっぴゃっこ] 何[なん] 二十分[にじゅっぷん] 三十分[さんじゅっぷん] 五十分[ごじゅっぷん] 間[あいだ]
