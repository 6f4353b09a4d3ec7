words:
  運休:
    - cancellation of a service | pembatalan operasi (kereta, bus) | ပြေးဆွဲမှု ရပ်နားခြင်း
    - 台風[たいふう] の ため、 午後[ごご] の 電車[でんしゃ] は 運休[うんきゅう]します。: Afternoon trains are cancelled because of the typhoon.
  下車:
    - alighting | turun dari kendaraan | ယာဉ်ပေါ်မှ ဆင်းခြင်း
    - 次[つぎ] の 駅[えき] で 下車[げしゃ]して、 バス に 乗[の]り換[か]える。: Get off at the next station and change to a bus.
  回数券:
    - book of tickets | bundel karcis | အကြိမ်ရေ လက်မှတ်တွဲ
    - バス の 回数券[かいすうけん] は、 十回[じゅっかい] の 料金[りょうきん] で 一回[いっかい] 多[おお]く 乗[の]れる。: A book of bus tickets gives one extra ride for the price of ten.
  乗り越す:
    - to ride past one's stop | kelewatan stasiun | ဆင်းရမည့်မှတ်တိုင် ကျော်စီးမိသည်
    - 電車[でんしゃ] で 眠[ねむ]って しまい、 駅[えき] を 二[ふた]つ 乗[の]り越[こ]した。: I fell asleep on the train and went two stations past my stop.
  私鉄:
    - private railway | kereta swasta | ပုဂ္ဂလိက ရထား
    - 地下鉄[ちかてつ] から 私鉄[してつ] に 乗[の]り換[か]えて 通勤[つうきん]して いる。: I commute by changing from the underground to a private railway.
  間近:
    - close at hand | sudah dekat | နီးကပ်သော
    - 出発[しゅっぱつ] の 日[ひ] が 間近[まぢか] に 迫[せま]って いる。: The day of departure is close at hand.
  車輪:
    - wheel | roda | ဘီး
    - 自転車[じてんしゃ] の 前[まえ] の 車輪[しゃりん] が 外[はず]れた。: The front wheel of the bicycle came off.
  脱線:
    - derailment | anjlok dari rel | ရထားလမ်းချော်ခြင်း
    - 線路[せんろ] の 岩[いわ] に ぶつかって、 列車[れっしゃ] が 脱線[だっせん]した。: The train hit a rock on the track and was derailed.
  直通:
    - direct (service) | langsung (tanpa transit) | တိုက်ရိုက် (ပြေးဆွဲမှု)
    - 空港[くうこう] まで 直通[ちょくつう] の バス が ある ので、 乗[の]り換[か]え は 要[い]らない。: There is a direct bus to the airport, so you need not change.
  のろのろ:
    - at a crawl | lambat merayap | တရွေ့ရွေ့ နှေးကွေးစွာ
    - 渋滞[じゅうたい] で、 バス は のろのろ 進[すす]んだ。: The bus crawled along in the traffic jam.
  乗車:
    - boarding | naik kendaraan | ယာဉ်စီးခြင်း
    - 二列[にれつ] に 並[なら]んで ご 乗車[じょうしゃ] ください。: Please form two lines to board.
  突き当たる:
    - to come to the end; to run into | mentok; menabrak | လမ်းဆုံးရောက်သည်; တိုးမိသည်
    - この 道[みち] を 行[い]って、 突[つ]き当[あ]たったら 右[みぎ] です。: Go along this road and turn right when you come to the end.
  加速:
    - acceleration | percepatan | အရှိန်မြှင့်ခြင်း
    - 駅[えき] を 出[で]る と、 新幹線[しんかんせん] は どんどん 加速[かそく]した。: Once out of the station, the bullet train accelerated rapidly.
  交差:
    - crossing; intersecting | bersilangan | ဖြတ်ဆုံခြင်း
    - 二[ふた]つ の 道[みち] が 交差[こうさ]する 所[ところ] に 信号[しんごう] が ある。: There are traffic lights where the two roads cross.
  方面:
    - direction of; area | jurusan; arah | ဘက် (ခရီးစဉ်)
    - 東京[とうきょう] 方面[ほうめん] の 電車[でんしゃ] は 向[む]こう の ホーム です。: Trains towards Tokyo leave from the opposite platform.
  定員:
    - capacity (of people) | kapasitas orang | သတ်မှတ် လူဦးရေ
    - この エレベーター の 定員[ていいん] は 十人[じゅうにん] だ。: This lift has a capacity of ten.
  矢印:
    - arrow sign | tanda panah | မြားအမှတ်အသား
    - 床[ゆか] の 矢印[やじるし] に 従[したが]って 進[すす]んで ください。: Please follow the arrows on the floor.
  高速:
    - expressway; high speed | jalan tol; kecepatan tinggi | အမြန်လမ်း; အမြန်နှုန်း
    - 高速[こうそく] を 使[つか]えば、 車[くるま] で 一時間[いちじかん] だ。: It is an hour by car if you take the expressway.
  通路:
    - aisle; passageway | lorong | လူသွားလမ်းကြား
    - 人[ひと] が 通[とお]れない ので、 通路[つうろ] に 荷物[にもつ] を 置[お]かないで。: Don't leave luggage in the aisle, or people cannot pass.
  差し掛かる:
    - to be just reaching | mulai memasuki | ရောက်လုဆဲ ဖြစ်သည်
    - バス が 坂[さか] に 差[さ]し掛[か]かる と、 急[きゅう] に 遅[おそ]く なった。: As the bus reached the hill, it suddenly slowed.
  時速:
    - speed per hour | kecepatan per jam | တစ်နာရီ အမြန်နှုန်း
    - この 道[みち] は 時速[じそく] 四十[よんじゅう] キロ まで です。: The limit on this road is forty kilometres an hour.
  方角:
    - compass direction | arah mata angin | အရပ်မျက်နှာ
    - 富士山[ふじさん] は ここ から 北[きた] の 方角[ほうがく] に ある。: Mount Fuji lies in a northerly direction from here.
  輸送:
    - transport | pengangkutan | သယ်ယူပို့ဆောင်ခြင်း
    - 野菜[やさい] を トラック で 東京[とうきょう] へ 輸送[ゆそう]する。: Vegetables are transported to Tokyo by lorry.
  貨物:
    - freight | kargo | ကုန်စည်
    - 夜中[よなか] に 長[なが]い 貨物[かもつ] 列車[れっしゃ] が 通[とお]る。: A long freight train passes in the night.
  開通:
    - opening to traffic | pembukaan jalur | လမ်းဖွင့်လှစ်ခြင်း
    - 新[あたら]しい トンネル が 来年[らいねん] 開通[かいつう]する。: The new tunnel opens to traffic next year.
  待ち合わせる:
    - to meet as arranged | janjian bertemu | ချိန်းတွေ့သည်
    - 友達[ともだち] と 駅[えき] の 前[まえ] で 三時[さんじ] に 待[ま]ち合[あ]わせた。: I arranged to meet a friend outside the station at three.
  鉄橋:
    - railway bridge | jembatan kereta | ရထားသံတံတား
    - 電車[でんしゃ] が 大[おお]きな 音[おと] を 立[た]てて 鉄橋[てっきょう] を 渡[わた]る。: The train roars across the railway bridge.
  遅延:
    - delay (formal) | keterlambatan | နှောင့်နှေးမှု
    - 事故[じこ] の 影響[えいきょう] で、 電車[でんしゃ] に 遅延[ちえん] が 発生[はっせい]して います。: Trains are subject to delay because of an accident.
  並木:
    - row of trees | deretan pohon | လမ်းဘေး သစ်ပင်တန်း
    - 川[かわ] に 沿[そ]って 桜[さくら] の 並木[なみき] が 続[つづ]く。: A row of cherry trees runs along the river.
  手近:
    - within easy reach | mudah dijangkau | လက်လှမ်းမီသော
    - 手近[てぢか] な 紙[かみ] に 電車[でんしゃ] の 時間[じかん] を メモした。: I noted the train time on the nearest piece of paper.
  一向に:
    - not in the least | tak kunjung; sama sekali tidak | လုံးဝ (မ…)
    - 一時間[いちじかん] 待[ま]って も、 バス は 一向[いっこう]に 来[こ]ない。: I have waited an hour, and there is no sign at all of the bus.
  車線:
    - traffic lane | lajur | ယာဉ်ကြော
    - 前[まえ] の 車[くるま] を 追[お]い越[こ]す ため、 右[みぎ] の 車線[しゃせん] に 移[うつ]った。: I moved into the right lane to overtake the car ahead.
  ダイヤ:
    - train schedule | jadwal kereta | ရထား အချိန်ဇယား
    - 雪[ゆき] で 朝[あさ] から ダイヤ が 乱[みだ]れて いる。: Snow has disrupted the train schedule since morning.
  ラッシュ:
    - rush hour | jam sibuk | လူကျပ်ချိန်
    - 朝[あさ] の ラッシュ を 避[さ]けて、 早[はや]い 電車[でんしゃ] に 乗[の]る。: I take an early train to avoid the morning rush.
  通り掛かる:
    - to happen to pass | kebetulan lewat | အမှတ်မထင် ဖြတ်သွားသည်
    - ちょうど 通[とお]り掛[か]かった タクシー に 乗[の]った。: I took a taxi that happened to be passing.
  寝台:
    - sleeping berth | tempat tidur (kereta) | အိပ်စင်
    - 寝台[しんだい] 列車[れっしゃ] なら、 寝[ね]て いる うち に 着[つ]く。: On a sleeper train, you arrive while you sleep.
  機関車:
    - locomotive | lokomotif | ရထားခေါင်းတွဲ
    - 黒[くろ]い 機関車[きかんしゃ] が 煙[けむり] を 出[だ]して 走[はし]る。: The black locomotive runs along puffing smoke.
  振替:
    - substitution; transfer | pengalihan | အစားထိုး ပြောင်းလဲခြင်း
    - 電車[でんしゃ] が 止[と]まった ため、 バス で 振替[ふりかえ] 輸送[ゆそう] を 行[おこな]って います。: As trains have stopped, replacement transport is being provided by bus.
  通行止め:
    - road closure | penutupan jalan | လမ်းပိတ်ခြင်း
    - この 先[さき] は 工事[こうじ] で 通行止[つうこうど]め です。: The road ahead is closed for works.
  回り道:
    - detour | jalan memutar | ကွေ့ပတ်လမ်း
    - 橋[はし] が 渡[わた]れない ので、 回[まわ]り道[みち] を した。: I could not cross the bridge, so I made a detour.
  割り込む:
    - to cut in | menyerobot | ကြားဖြတ်ဝင်သည်
    - タクシー を 待[ま]つ 列[れつ] に、 男[おとこ] が 割[わ]り込[こ]んだ。: A man cut into the taxi queue.
  歩道橋:
    - footbridge | jembatan penyeberangan | လူကူးတံတား
    - 車[くるま] が 多[おお]い から、 歩道橋[ほどうきょう] を 渡[わた]ろう。: There is a lot of traffic, so let's cross by the footbridge.
  無茶:
    - reckless; unreasonable | nekat; tidak masuk akal | မဆင်မခြင် ဖြစ်သော
    - この 雪[ゆき] の 中[なか] を 歩[ある]いて 帰[かえ]る なんて 無茶[むちゃ] だ。: Walking home in this snow is reckless.
  追突:
    - rear-end collision | tabrakan dari belakang | နောက်မှ ဝင်တိုက်ခြင်း
    - 信号[しんごう] で 止[と]まって いたら、 後[うし]ろ の 車[くるま] に 追突[ついとつ]された。: I was stopped at the lights when the car behind ran into me.
  大通り:
    - main street | jalan raya | လမ်းမကြီး
    - 大通[おおどお]り に 出[で]れば、 タクシー が 拾[ひろ]える。: You can get a taxi if you go out to the main street.
  離陸:
    - take-off | lepas landas | လေယာဉ် စတင်ပျံတက်ခြင်း
    - 飛行機[ひこうき] は 予定[よてい] より 遅[おく]れて 離陸[りりく]し、 雲[くも] の 上[うえ] に 出[で]た。: The plane took off late and rose above the clouds.
  東西:
    - east and west | timur dan barat | အရှေ့အနောက်
    - 静岡[しずおか] 県[けん] は 東西[とうざい] に 長[なが]い。: Shizuoka Prefecture is long from east to west.
  行き先:
    - destination | tempat tujuan | သွားမည့်နေရာ
    - バス に 乗[の]る 前[まえ] に 行[い]き先[さき] を 確[たし]かめる。: Check the destination before getting on the bus.
  遠ざかる:
    - to recede | menjauh | ဝေးသွားသည်
    - 船[ふね] が 港[みなと] から 少[すこ]し ずつ 遠[とお]ざかって いく。: The ship draws slowly away from the harbour.
  立ち往生:
    - being stranded | terjebak tak bisa bergerak | ရှေ့မတိုးသာ နောက်မဆုတ်သာ ပိတ်မိခြင်း
    - 雪[ゆき] で 多[おお]く の トラック が 立[た]ち往生[おうじょう]した。: Many lorries were stranded in the snow.
  とっくに:
    - long since | sudah dari tadi | ဟိုးအစောကြီးကတည်းက
    - 最後[さいご] の バス は とっくに 出[で]て しまった よ。: The last bus left ages ago.
  続々:
    - one after another | berturut-turut | တဖွဲဖွဲ
    - 改札[かいさつ] から 乗客[じょうきゃく] が 続々[ぞくぞく] と 出[で]て きた。: Passengers streamed out of the ticket gates one after another.
  灯台:
    - lighthouse | mercusuar | မီးပြတိုက်
    - 夜[よる] の 海[うみ] を 灯台[とうだい] の 光[ひかり] が 照[て]らす。: The beam of the lighthouse lights up the night sea.
  前後:
    - around (a time); front and back | sekitar; depan belakang | ဝန်းကျင်; ရှေ့နောက်
    - 到着[とうちゃく] は 八時[はちじ] 前後[ぜんご] に なり そう です。: It looks as if we will arrive around eight.
  なだらか:
    - gently sloping | landai | ပြေပြစ်သော (ဆင်ခြေလျှော)
    - なだらか な 坂[さか] な ので、 自転車[じてんしゃ] でも 楽[らく] だ。: It is a gentle slope, so it is easy even by bicycle.
  前進:
    - moving forward | maju | ရှေ့တိုးခြင်း
    - 車[くるま] は 少[すこ]し 前進[ぜんしん]して、 また 止[と]まった。: The car moved forward a little and stopped again.
  近寄る:
    - to go near | mendekati | အနားကပ်သည်
    - 危[あぶ]ない です から、 線路[せんろ] に 近寄[ちかよ]らないで ください。: It is dangerous, so please do not go near the track.
  長期:
    - long term | jangka panjang | ကာလရှည်
    - 橋[はし] の 工事[こうじ] は 長期[ちょうき] に わたる 予定[よてい] だ。: The work on the bridge is expected to go on for a long time.
  着陸:
    - landing | pendaratan | လေယာဉ် ဆင်းသက်ခြင်း
    - 霧[きり] の ため、 飛行機[ひこうき] は 別[べつ] の 空港[くうこう] に 着陸[ちゃくりく]した。: Because of fog, the plane landed at another airport.
  南北:
    - north and south | utara dan selatan | တောင်မြောက်
    - 北海道[ほっかいどう] から 南[みなみ] の 島[しま] まで、 日本[にほん] は 南北[なんぼく] に 長[なが]い。: From Hokkaido to the southern islands, Japan is long from north to south.
kanji:
  述:
    - state | menyatakan | ဖော်ပြ
    - At the <tree> marked with a <dot> beside the <road>, travellers must <state> their business.
  亡:
    - deceased | meninggal | ကွယ်လွန်
    - A <hook> lowers the <lid> onto the coffin of the <deceased>.
  専:
    - specialty | kekhususan | အထူးပြု
    - For <ten> years she has studied one <rice field>, <inch> by inch; it is her <specialty>.
  宅:
    - residence | kediaman | နေအိမ်
    - A <roof> as steep as a <slash> shelters a family of <seven> in their <residence>.
  緒:
    - cord; together | tali; bersama | ကြိုး; အတူ
    - Tie a <thread> to <someone>, and the <cord> keeps you together.
  訪:
    - visit | berkunjung | သွားရောက်လည်ပတ်
    - Use your <words> to ask the <direction> of the house you want to <visit>.
  富:
    - wealth | kekayaan | ကြွယ်ဝမှု
    - A <roof> overhead and an always <full jug> are <wealth>.
  夢:
    - dream | mimpi | အိပ်မက်
    - In the <evening>, lie on the <grass> under a <cover> and a mosquito <net>, and <dream>.
  含:
    - contain | mengandung | ပါဝင်
    - Why can't you speak <now>? What does your <mouth> <contain>?
  腕:
    - arm | lengan | လက်မောင်း
    - By the light of the <moon>, he writes her <address> on his <arm>.
  越:
    - cross over | melintasi | ကျော်ဖြတ်
    - <Run> past the guard's <halberd> to <cross over> the border.
  輸:
    - transport | mengangkut | သယ်ပို့
    - Load the <tent> and <knife> into the <car> under the <moon>, ready to <transport>.
  延:
    - prolong | memperpanjang | ဆွဲဆန့်
    - Put a <slash> through the <stop> sign and take one more <long stride> to <prolong> the walk.
grammar:
  mikomi-da:
    means: is expected to | diperkirakan akan | မယ်လို့ ခန့်မှန်းရတယ်
    forms: 見込[みこ]み
    formation: dictionary or ない-form, or noun + の, + 見込[みこ]み だ
    explain: Gives a forecast based on the information at hand. It is formal, and typical of announcements and news. It does not express anyone's intention.
    mistake:
      wrong: 電車[でんしゃ] は 三時[さんじ] に 動[うご]きます 見込[みこ]み だ。
      right: 電車[でんしゃ] は 三時[さんじ] に 動[うご]く 見込[みこ]み だ。
      why: 見込[みこ]み follows the plain form.
    neighbour:
      〜予定[よてい] だ: 予定[よてい] is a plan that someone has fixed; 見込[みこ]み is an estimate.
    examples:
      - 運転[うんてん] は 正午[しょうご] 前後[ぜんご] に 再開[さいかい]する <見込[みこ]み です>。: Services are expected to resume around noon.
      - 新[あたら]しい 道路[どうろ] は 春[はる] に 開通[かいつう] の <見込[みこ]み だ>。: The new road is expected to open in spring.
      - 通行止[つうこうど]め は 夜[よる] まで 続[つづ]く <見込[みこ]み です>。: The road closure is expected to last until night.
    exercises:
      - choose:
          雪[ゆき] は 夕方[ゆうがた] には やむ <見込[みこ]み> です。: The snow is expected to stop by evening.
        wrong:
          つもり: Snow has no intentions.
          べき: This says what ought to be done.
      - choose:
          明日[あした] も <運休[うんきゅう] の> 見込[みこ]み です。: Services are expected to be cancelled tomorrow too.
        wrong:
          運休[うんきゅう] な: A noun takes の here.
          運休[うんきゅう] だ: だ cannot come before a noun.
      - type:
          到着[とうちゃく] は 一時間[いちじかん] ほど <遅[おく]れる> 見込[みこ]み です。: Arrival is expected to be about an hour late.
        from: 遅[おく]れます
        why: Use the dictionary form before 見込[みこ]み.
      - order:
          飛行機[ひこうき] は <まもなく / 着陸[ちゃくりく]する / 見込[みこ]み / です>。: The plane is expected to land shortly.
  hoka-nai:
    means: have no choice but to | tidak ada jalan selain | ရုံမှတစ်ပါး မရှိဘူး
    formation: dictionary form + ほか ない (also より ほか ない, ほか は ない)
    explain: Says that only one course is left, usually an unwelcome one. It is more formal than しか ない and suits writing and careful speech.
    mistake:
      wrong: バス が ない ので、 歩[ある]いて ほか ない。
      right: バス が ない ので、 歩[ある]く ほか ない。
      why: ほか ない follows the dictionary form.
    neighbour:
      〜しか ない: しか ない is the everyday equivalent, and can also follow a noun to mean “there is only”.
    examples:
      - 橋[はし] が 通[とお]れない 以上[いじょう]、 回[まわ]り道[みち] を する <ほか ない>。: Since the bridge is impassable, we have no choice but to make a detour.
      - 終電[しゅうでん] は とっくに 出[で]た。 ホテル に 泊[と]まる <ほか ない>。: The last train left long ago. There is nothing for it but a hotel.
      - 定員[ていいん] を 超[こ]えた ので、 次[つぎ] の 船[ふね] を 待[ま]つ <ほか なかった>。: It was over capacity, so we had no choice but to wait for the next boat.
    exercises:
      - choose:
          全部[ぜんぶ] 運休[うんきゅう] なら、 旅行[りょこう] は あきらめる <ほか ない>。: If everything is cancelled, we have no choice but to give up the trip.
        wrong:
          はず が ない: This means “cannot possibly”.
          こと は ない: This means “there is no need to”.
      - choose:
          乗[の]り越[こ]した ので、 反対[はんたい] の 電車[でんしゃ] で <戻[もど]る> ほか ない。: I missed my stop, so I have no choice but to go back on a train the other way.
        wrong:
          戻[もど]った: The verb stays in the dictionary form.
          戻[もど]らない: Name the action that you must take, not its negative.
      - type:
          道[みち] が 分[わ]からず、 人[ひと] に <聞[き]く> ほか なかった。: I did not know the way and had no choice but to ask someone.
        from: 聞[き]きました
        why: The past is shown by なかった, so the verb is in the dictionary form.
      - order:
          こう なったら、 <タクシー を / 呼[よ]ぶ / ほか / ない>。: As things stand, we have no choice but to call a taxi.
  ta-tokoro-de:
    means: even if (it is no use) | meskipun … percuma | လည်း အပိုပဲ
    formation: past form + ところ で
    explain: Says that doing something would not bring the hoped-for result. A negative judgement follows, never a request or a wish. The verb is in the past form even when you speak of the future.
    mistake:
      wrong: 雨[あめ] が 降[ふ]った ところ で、 必[かなら]ず 来[き]て ください。
      right: 雨[あめ] が 降[ふ]って も、 必[かなら]ず 来[き]て ください。
      why: A request cannot follow this pattern.
    neighbour:
      〜て も: て も is neutral and allows any ending; た ところ で says that the effort is pointless.
    examples:
      - 今[いま] から 走[はし]っ<た ところ で>、 もう 間[ま]に合[あ]わない。: Even if we ran now, we would not make it.
      - 駅員[えきいん] に 怒[おこ]っ<た ところ で>、 電車[でんしゃ] は 動[うご]かない。: Getting angry with the staff will not make the train move.
      - 車線[しゃせん] を 変[か]え<た ところ で>、 一分[いっぷん] も 違[ちが]わない だろう。: Even if you changed lanes, it would not make a minute's difference.
    exercises:
      - choose:
          いくら <急[いそ]いだ> ところ で、 飛行機[ひこうき] は もう 離陸[りりく]して いる。: However much we hurry, the plane has already taken off.
        wrong:
          急[いそ]ぐ: This pattern needs the past form.
          急[いそ]いで: The て-form cannot modify ところ.
      - choose:
          ここ で 待[ま]った <ところ で>、 バス は 来[こ]ない よ。: Even if you wait here, no bus will come.
        wrong:
          おかげで: This gives the cause of a good result.
          とおり に: This means “just as”.
      - type:
          列[れつ] に <割[わ]り込[こ]んだ> ところ で、 早[はや]く は 着[つ]かない。: Even if you cut into the queue, you will not arrive sooner.
        from: 割[わ]り込[こ]む
        why: Use the plain past before ところ で.
      - spot:
          後悔[こうかい]した ところ <で>、 時間[じかん] は 戻[もど]らない。: Regretting it will not turn back time.
        error: を
        why: The sense “even if” needs で.
  dake-mashi:
    means: at least (it is not worse) | masih untung | တာပဲ တော်သေးတယ်
    forms: まし
    formation: plain form (な-adjective + な) + だけ まし だ
    explain: Finds one comfort in a bad situation, which could have been worse. まし means “less bad”, so it is never praise. まだ is often added before まし.
    mistake:
      wrong: 遅[おそ]くて も、 動[うご]いて だけ まし だ。
      right: 遅[おそ]くて も、 動[うご]いて いる だけ まし だ。
      why: だけ follows a plain form, not the て-form.
    neighbour:
      〜ほう が まし だ: ほう が まし picks the less bad of two options; だけ まし consoles you about what has happened.
    examples:
      - のろのろ でも、 前進[ぜんしん]して いる <だけ まし だ>。: We may be crawling, but at least we are moving forward.
      - 追突[ついとつ]された が、 けが が なかった <だけ まし だ>。: I was hit from behind, but at least I was not hurt.
      - 狭[せま]い 寝台[しんだい] だ が、 静[しず]か な <だけ まし だ>。: It is a narrow berth, but at least it is quiet.
    exercises:
      - choose:
          電車[でんしゃ] は 遅[おく]れた が、 座[すわ]れた <だけ まし だ>。: The train was late, but at least I got a seat.
        wrong:
          せい だ: This blames the seat for the delay.
          つもり だ: This says that you only believe you got one.
      - choose:
          遠[とお]い 道[みち] だ が、 坂[さか] が <なだらか な> だけ まし だ。: It is a long way, but at least the slope is gentle.
        wrong:
          なだらか だ: だ becomes な before だけ.
          なだらか に: に makes an adverb.
      - type:
          かばん は なくした が、 財布[さいふ] が <残[のこ]った> だけ まし だ。: I lost my bag, but at least my wallet was left.
        from: 残[のこ]りました
        why: Use the plain past before だけ.
      - order:
          寒[さむ]い が、 <屋根[やね] が / ある / だけ / まし だ>。: It is cold, but at least there is a roof.
  you-ni-mo-nai:
    means: cannot, even though one wants to | mau … pun tidak bisa | ချင်ပေမဲ့ မရဘူး
    formation: volitional form + にも + negative potential (usually of the same verb)
    explain: Says that you want to do something but circumstances prevent it. The obstacle is usually given first. It is not used for a simple lack of skill.
    mistake:
      wrong: 電車[でんしゃ] が なくて、 帰[かえ]ろう にも 帰[かえ]らない。
      right: 電車[でんしゃ] が なくて、 帰[かえ]ろう にも 帰[かえ]れない。
      why: The second verb must be potential, because you are unable rather than unwilling.
    neighbour:
      〜よう が ない: よう が ない follows the stem and says that no method exists; this pattern stresses a blocked wish.
    examples:
      - 通路[つうろ] まで 人[ひと] が いっぱい で、 <降[お]りよう にも 降[お]りられない>。: Even the aisle is packed, and I cannot get off though I want to.
      - 電池[でんち] が 切[き]れて、 <連絡[れんらく]しよう にも できなかった>。: My battery died, so I could not get in touch however much I wanted to.
      - 前後[ぜんご] に 車[くるま] が いて、 <動[うご]こう にも 動[うご]けない>。: With cars in front and behind, I cannot move even if I try.
    exercises:
      - choose:
          通行止[つうこうど]め で、 <進[すす]もう> にも 進[すす]めない。: The road is closed, so we cannot go on though we want to.
        wrong:
          進[すす]んで: The first verb is volitional.
          進[すす]めば: The ば-form does not take にも.
      - choose:
          隣[となり] が うるさくて、 寝[ね]よう にも <寝[ね]られない>。: Next door is so noisy that I cannot sleep though I want to.
        wrong:
          寝[ね]られる: The pattern ends in a negative.
          寝[ね]たくない: This says that you do not want to sleep.
      - type:
          住所[じゅうしょ] を 知[し]らない ので、 <行[い]こう> にも 行[い]けない。: I do not know the address, so I cannot go even though I want to.
        from: 行[い]く
        why: Use the volitional form before にも.
      - spot:
          お金[かね] が なくて、 切符[きっぷ] を 買[か]おう <にも> 買[か]えない。: I have no money, so I cannot buy a ticket though I want to.
        error: でも
        why: The volitional form is followed by にも.
passages:
  notice:
    title: Notice to passengers | Pengumuman bagi penumpang | ခရီးသည်များသို့ အသိပေးချက်
    lines:
      - ¶ 本日[ほんじつ] 午前[ごぜん] 六時[ろくじ] ごろ、 貨物[かもつ] 列車[れっしゃ] が 鉄橋[てっきょう] に 差[さ]し掛[か]かった 際[さい]、 車輪[しゃりん] に 異常[いじょう] が 見[み]つかりました。: At about six this morning, a fault was found in a wheel of a freight train as it reached the railway bridge.
      - 脱線[だっせん] は して おりません が、 列車[れっしゃ] が 立[た]ち往生[おうじょう]して いる ため、 東京[とうきょう] 方面[ほうめん] は 運休[うんきゅう]して おります。: It has not derailed, but as it is stranded, services towards Tokyo are suspended.
      - 運転[うんてん] の 再開[さいかい] は 午後[ごご] 一時[いちじ] 前後[ぜんご] に なる 見込[みこ]み です。: Services are expected to resume at around one in the afternoon.
      - 大阪[おおさか] 方面[ほうめん] は 運転[うんてん]して おります が、 二十分[にじゅっぷん] ほど の 遅延[ちえん] が 出[で]て います。: Trains towards Osaka are running, but with delays of about twenty minutes.
      - ¶ 現在[げんざい]、 私鉄[してつ] と バス で 振替[ふりかえ] 輸送[ゆそう] を 行[おこな]って おります。: Replacement transport is now available on the private railway and by bus.
      - 切符[きっぷ]、 定期券[ていきけん]、 回数券[かいすうけん] を すでに お 持[も]ち の 方[かた] は、 無料[むりょう] で ご 乗車[じょうしゃ] いただけます。: Passengers who already hold a ticket, a season ticket or a book of tickets may ride free.
      - それ 以外[いがい] の 方[かた] は、 通常[つうじょう] の 運賃[うんちん] が 必要[ひつよう] です。: All others must pay the normal fare.
      - ¶ 私鉄[してつ] の 駅[えき] へは、 北[きた] の 出口[でぐち] から 矢印[やじるし] に 従[したが]って 歩道橋[ほどうきょう] を お 渡[わた]り ください。: For the private railway station, follow the arrows from the north exit and cross the footbridge.
      - 歩道橋[ほどうきょう] には エレベーター が ない ため、 階段[かいだん] の 利用[りよう] が 難[むずか]しい 方[かた] は、 南[みなみ] の 出口[でぐち] の バス を ご 利用[りよう] ください。: The footbridge has no lift, so passengers who find stairs difficult should use the bus from the south exit.
      - ただし、 大通[おおどお]り の 一部[いちぶ] が 通行止[つうこうど]め で、 バス は 回[まわ]り道[みち] を する ため、 私鉄[してつ] より 時間[じかん] が かかります。: However, part of the main street is closed and the bus makes a detour, so it takes longer than the private railway.
      - ¶ なお、 空港[くうこう] への 直通[ちょくつう] 列車[れっしゃ] は、 再開[さいかい] 後[ご] も 本日[ほんじつ] は 運転[うんてん] いたしません。: Please note that direct trains to the airport will not run today, even after services resume.
      - ご 迷惑[めいわく] を お かけ して、 申[もう]し訳[わけ] ございません。: We apologise for the inconvenience.
    questions:
      - ask: 足[あし] を けがして 階段[かいだん] が 使[つか]えない 人[ひと] が、 定期券[ていきけん] で 今[いま] すぐ 東京[とうきょう] 方面[ほうめん] へ 行[い]く には、 どう します か。
        right: 南[みなみ] の 出口[でぐち] から、 無料[むりょう] で バス に 乗[の]る。
        wrong:
          - 南[みなみ] の 出口[でぐち] から、 運賃[うんちん] を 払[はら]って バス に 乗[の]る。
          - 北[きた] の 出口[でぐち] から、 無料[むりょう] で バス に 乗[の]る。
          - 北[きた] の 出口[でぐち] から、 エレベーター で 私鉄[してつ] へ 行[い]く。
        evidence: 9
      - ask: この お知[し]らせ の 内容[ないよう] と 合[あ]う もの は どれ です か。
        right: 空港[くうこう] への 直通[ちょくつう] 列車[れっしゃ] は、 午後[ごご] も 走[はし]らない。
        wrong:
          - 大阪[おおさか] 方面[ほうめん] の 電車[でんしゃ] は、 午後[ごご] まで 走[はし]らない。
          - 貨物[かもつ] 列車[れっしゃ] が、 鉄橋[てっきょう] で 脱線[だっせん]した。
          - バス の ほう が、 私鉄[してつ] より 早[はや]く 着[つ]く。
        evidence: 11
dialogues:
  stuck:
    title: For once it is true | Kali ini sungguhan | ဒီတစ်ခါတော့ တကယ်ပါ
    scene: phone
    lines:
      - (emma) ケン、 待[ま]ち合[あ]わせた 時間[じかん] は とっくに 過[す]ぎて いる よ。 また 寝坊[ねぼう]？: Ken, it is long past the time we arranged. Overslept again?
      - (ken) 今日[きょう] は 違[ちが]う よ。 前[まえ] で トラック が 追突[ついとつ]して、 バス が 一向[いっこう]に 進[すす]まない んだ。: Not today. A lorry has run into someone up ahead, and the bus is not moving at all.
      - (emma) じゃあ、 降[お]りて 私鉄[してつ] に 乗[の]り換[か]えたら？: Then why not get off and change to the private railway?
      - (ken) 高速[こうそく] の 上[うえ] だ から、 降[お]りよう にも 降[お]りられない よ。 座[すわ]れた だけ まし だ けど。: We are on the expressway, so I cannot get off even if I want to. At least I have a seat.
      - (emma) いつ ごろ 着[つ]く の？ 灯台[とうだい] へ 行[い]く 船[ふね] は 十時[じゅうじ] に 出[で]る よ。: When will you get here? The boat to the lighthouse leaves at ten.
      - (ken) 十時半[じゅうじはん] に なる 見込[みこ]み だ って。 先[さき] に 行[い]って いて。: They say it is expected to be half past ten. Go on ahead.
      - (emma) 一人[ひとり] で 行[い]った ところ で、 楽[たの]しくない よ。 十一時[じゅういちじ] の 船[ふね] に する ほか ない ね。: It would be no fun going alone. We have no choice but the eleven o'clock boat.
      - (ken) ごめん。 せっかく 初[はじ]めて 早[はや]く 起[お]きた のに。: Sorry. And after I got up early for the first time ever.
      - (emma) 慣[な]れない こと を する から よ。: That is what comes of acting out of character.
    questions:
      - ask: 男[おとこ]の人[ひと] が 私鉄[してつ] に 乗[の]り換[か]えない の は なぜ です か。
        right: バス を 降[お]りられない 場所[ばしょ] に いる から
        wrong:
          - 私鉄[してつ] も 事故[じこ] で 止[と]まって いる から
          - バス の 席[せき] を 立[た]ちたくない から
          - バス が もうすぐ 港[みなと] に 着[つ]く から
        evidence: 4
      - ask: 女[おんな]の人[ひと] は どう する こと に しました か。
        right: 十一時[じゅういちじ] の 船[ふね] に 一緒[いっしょ]に 乗[の]る。
        wrong:
          - 十時[じゅうじ] の 船[ふね] で 先[さき] に 行[い]く。
          - 十時半[じゅうじはん] の 船[ふね] に 一緒[いっしょ]に 乗[の]る。
          - 十一時[じゅういちじ] の 船[ふね] で 先[さき] に 行[い]く。
        evidence: 7
checked: 十回[じゅっかい] 一回[いっかい] 上[うえ] 一分[いっぷん] 二十分[にじゅっぷん] 方[かた]
