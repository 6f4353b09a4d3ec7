words:
  観光:
    - sightseeing | wisata | လည်ပတ်ကြည့်ရှုခြင်း
    - バス で 京都[きょうと] の 町[まち] を 観光[かんこう]した。: We went sightseeing round Kyoto by bus.
  ガイド:
    - guide | pemandu | ဧည့်လမ်းညွှန်
    - ガイド が お寺[てら] の 歴史[れきし] を 説明[せつめい]して くれた。: The guide explained the temple's history to us.
  砂:
    - sand | pasir | သဲ
    - 海岸[かいがん] を 歩[ある]いたら、靴[くつ] に 砂[すな] が 入[はい]った。: I walked on the beach and got sand in my shoes.
  都市:
    - large city | kota besar | မြို့ကြီး
    - 大阪[おおさか] は 人口[じんこう] の 多[おお]い 都市[とし] だ。: Osaka is a city with a large population.
  酔う:
    - to get drunk; to get travel-sick | mabuk | မူးသည်
    - 船[ふね] に 酔[よ]って、気分[きぶん] が 悪[わる]く なった。: I got seasick and felt ill.
  旅:
    - journey | perjalanan | ခရီး
    - いつか 一人[ひとり] で 長[なが]い 旅[たび] に 出[で]たい。: One day I want to set out on a long journey alone.
  キャンセル:
    - cancellation | pembatalan | ကြိုတင်မှာထားတာ ဖျက်သိမ်းခြင်း
    - 熱[ねつ] が 出[で]た ので、予約[よやく] を キャンセル した。: I had a fever, so I cancelled the booking.
  博物館:
    - museum | museum | ပြတိုက်
    - 博物館[はくぶつかん] で 昔[むかし] の 道具[どうぐ] を 見[み]た。: I saw tools of long ago at the museum.
  首都:
    - capital city | ibu kota | နိုင်ငံ့မြို့တော်
    - 日本[にほん] の 首都[しゅと] は 東京[とうきょう] です。: The capital of Japan is Tokyo.
  広がる:
    - to stretch out; to widen | terbentang; meluas | ကျယ်ပြန့်သည်
    - 窓[まど] の 外[そと] に 青[あお]い 海[うみ] が 広[ひろ]がって いる。: The blue sea stretches out beyond the window.
  宿:
    - place to stay | penginapan | တည်းခိုစရာနေရာ
    - 今夜[こんや] 泊[と]まる 宿[やど] が まだ 決[き]まって いない。: I haven't got a place to stay tonight yet.
  フロント:
    - hotel front desk | resepsionis hotel | ဟိုတယ် ဧည့်ကြိုကောင်တာ
    - 出[で]かける 時[とき] は、かぎ を フロント に 預[あず]けて ください。: Leave your key at the front desk when you go out.
  入場:
    - admission; entry | masuk ke tempat acara | ပွဲဝင်ခြင်း
    - 小学生[しょうがくせい] は 無料[むりょう] で 入場[にゅうじょう]できます。: Primary school children are admitted free.
  時期:
    - time of year; period | masa; musim | အချိန်ကာလ
    - 桜[さくら] の 時期[じき] は ホテル が 高[たか]く なる。: Hotels get expensive at cherry blossom time.
  豪華:
    - lavish | megah | ခမ်းနားသော
    - 旅館[りょかん] の 夕飯[ゆうはん] は 皿[さら] が ずらり と 並[なら]んで 豪華[ごうか] だった。: Dinner at the inn was lavish, with dish after dish.
  宿泊:
    - overnight stay | menginap | ညအိပ်တည်းခိုခြင်း
    - 宿泊[しゅくはく] の 料金[りょうきん] は 一人[ひとり] 八千円[はっせんえん] です。: An overnight stay costs 8,000 yen a person.
  名物:
    - local speciality | makanan atau barang khas | ဒေသထွက် နာမည်ကြီးပစ္စည်း
    - 静岡[しずおか] の 名物[めいぶつ] の お茶[ちゃ] を 買[か]った。: I bought tea, Shizuoka's speciality.
  記念:
    - memento; commemoration | kenang-kenangan | အမှတ်တရ
    - 旅行[りょこう] の 記念[きねん] に、みんな で 写真[しゃしん] を 撮[と]った。: We took a group photo as a memento of the trip.
  過ごす:
    - to spend time | menghabiskan waktu | အချိန်ကုန်ဆုံးသည်
    - 夏休[なつやす]み は 祖母[そぼ] の 家[いえ] で 過[す]ごした。: I spent the summer holidays at my grandmother's.
  見事:
    - splendid | mengagumkan | အံ့မခန်း ကောင်းသော
    - 庭[にわ] の 桜[さくら] が 見事[みごと] に 咲[さ]いた。: The cherry in the garden has bloomed splendidly.
  滞在:
    - a stay in a place | tinggal sementara | ခေတ္တနေထိုင်ခြင်း
    - 両親[りょうしん] は 日本[にほん] に 十日[とおか] 滞在[たいざい]する 予定[よてい] だ。: My parents plan to stay in Japan for ten days.
  名所:
    - famous spot | tempat terkenal | နာမည်ကြီးနေရာ
    - この 公園[こうえん] は 桜[さくら] の 名所[めいしょ] です。: This park is a famous spot for cherry blossom.
  撮影:
    - photography; filming | pemotretan; syuting | ရိုက်ကူးခြင်း
    - 美術館[びじゅつかん] の 中[なか] では 撮影[さつえい] が 禁止[きんし]されて いる。: Photography is forbidden inside the art museum.
  巡る:
    - to tour round | berkeliling | လှည့်လည်သည်
    - 自転車[じてんしゃ] で 古[ふる]い 神社[じんじゃ] を 巡[めぐ]った。: I toured the old shrines by bicycle.
  独特:
    - distinctive; peculiar | khas; unik | တစ်မူထူးခြားသော
    - この 温泉[おんせん] には 独特[どくとく] の におい が ある。: This hot spring has a distinctive smell.
  日帰り:
    - day trip | pulang hari | နေ့ချင်းပြန်
    - 東京[とうきょう] なら、泊[と]まらず に 日帰[ひがえ]り で 行[い]ける。: You can do Tokyo as a day trip without staying over.
  風景:
    - landscape | panorama | ရှုခင်း
    - 田舎[いなか] の 風景[ふうけい] を 絵[え] に かいた=描く。: I painted a country landscape.
  体験:
    - hands-on experience | pengalaman langsung | ကိုယ်တွေ့ လုပ်ကြည့်ခြင်း
    - ここ では 昔[むかし] の 生活[せいかつ] が 体験[たいけん]できる。: Here you can experience the life of long ago at first hand.
  出会う:
    - to meet by chance | berjumpa | ဆုံတွေ့သည်
    - 旅[たび] の 途中[とちゅう] で、親切[しんせつ] な 人[ひと] に 出会[であ]った。: I met a kind person on my journey.
  巨大:
    - gigantic | raksasa | ဧရာမ
    - 港[みなと] に ビル の ような 巨大[きょだい] な 船[ふね] が 入[はい]って きた。: A gigantic ship, like a building, came into port.
  連休:
    - run of holidays | libur panjang | ရက်ဆက်ပိတ်ရက်
    - 五月[ごがつ] の 連休[れんきゅう] は どこ も 混[こ]んで いる。: Everywhere is crowded during the run of holidays in May.
  光景:
    - a sight; spectacle | pemandangan kejadian | မြင်ကွင်း
    - 鳥[とり] が 一斉[いっせい]に 飛[と]ぶ 光景[こうけい] が 忘[わす]れられない。: I can't forget the sight of the birds all flying at once.
  冒険:
    - adventure | petualangan | စွန့်စားခန်း
    - 子供[こども] に とって、一人[ひとり] で 電車[でんしゃ] に 乗[の]る の は 冒険[ぼうけん] だ。: For a child, taking a train alone is an adventure.
  浮かぶ:
    - to float; to come to mind | mengapung; terlintas | ပေါလောပေါ်သည်; စိတ်ထဲပေါ်လာသည်
    - 湖[みずうみ] に 小[ちい]さな 船[ふね] が 浮[う]かんで いる。: A small boat is floating on the lake.
  満足:
    - satisfied | puas | ကျေနပ်အားရသော
    - 部屋[へや] にも 料理[りょうり] にも 満足[まんぞく] して います。: I am satisfied with both the room and the food.
  休日:
    - day off | hari libur | အားလပ်ရက်
    - 休日[きゅうじつ] は 昼[ひる] まで 寝[ね]て いる。: On my days off I sleep until noon.
  夜景:
    - night view | pemandangan malam | ညရှုခင်း
    - 暗[くら]く なって から、ビル の 屋上[おくじょう] で 夜景[やけい] を 見[み]た。: After dark we looked at the night view from the roof.
  海外:
    - overseas | luar negeri | ပြည်ပ
    - 海外[かいがい] へ 行[い]く には パスポート が 要[い]る。: You need a passport to go overseas.
  輝く:
    - to shine; to glitter | berkilau | တောက်ပသည်
    - 空[そら] に たくさん の 星[ほし] が 輝[かがや]いて いる。: Many stars are shining in the sky.
  のんびり:
    - at leisure | bersantai | အေးအေးလူလူ
    - 急[いそ]がないで、のんびり 歩[ある]きましょう。: Let's not hurry, but walk at leisure.
  団体:
    - organised group | rombongan; organisasi | အဖွဲ့
    - 二十人[にじゅうにん] 以上[いじょう] の 団体[だんたい] は 安[やす]く なります。: Groups of twenty or more get a discount.
  紅葉:
    - autumn leaves | daun musim gugur | ဆောင်းဦး ရွက်နီ
    - 十一月[じゅういちがつ] は 山[やま] の 紅葉[こうよう] が きれい だ。: In November the autumn leaves on the hills are lovely.
  航空:
    - aviation | penerbangan | လေကြောင်း
    - 姉[あね] は 飛行機[ひこうき] が 好[す]き で、航空[こうくう] の 仕事[しごと] を 選[えら]んだ。: My sister loves planes and chose a job in aviation.
  照らす:
    - to light up | menerangi | အလင်းပေးသည်
    - 月[つき] が 夜[よる] の 道[みち] を 照[て]らして いる。: The moon is lighting up the night road.
  わくわく:
    - excited with anticipation | antusias tak sabar | ပျော်ပြီး စိတ်လှုပ်ရှားလျက်
    - 旅行[りょこう] の 前[まえ] の 晩[ばん] は、わくわく して 眠[ねむ]れない。: The night before a trip I am too excited to sleep.
  集合:
    - meeting up; assembling | berkumpul | လူစုခြင်း
    - 朝[あさ] 八時[はちじ] に 駅[えき] の 前[まえ] に 集合[しゅうごう]して ください。: Please assemble in front of the station at eight.
  滝:
    - waterfall | air terjun | ရေတံခွန်
    - 高[たか]い 滝[たき] から 水[みず] が 落[お]ちて くる。: Water comes down from a high waterfall.
  国境:
    - national border | perbatasan negara | နယ်စပ်
    - この 川[かわ] が 二[ふた]つ の 国[くに] の 国境[こっきょう] だ。: This river is the border between the two countries.
  見上げる:
    - to look up at | menengadah | မော့ကြည့်သည်
    - 空[そら] を 見上[みあ]げる と、月[つき] が 出[で]て いた。: When I looked up at the sky, the moon was out.
  あちこち:
    - here and there | ke sana kemari | ဟိုဟိုဒီဒီ
    - お土産[みやげ] を 探[さが]して、あちこち 歩[ある]いた。: I walked here and there looking for souvenirs.
  解散:
    - breaking up; dispersing | bubar | လူစုခွဲခြင်း
    - 五時[ごじ] に 駅[えき] に 戻[もど]り、そこ で 解散[かいさん]します。: We return to the station at five and break up there.
  谷:
    - valley | lembah | ချိုင့်ဝှမ်း
    - 深[ふか]い 谷[たに] の 底[そこ] を 川[かわ] が 流[なが]れて いる。: A river flows along the bottom of the deep valley.
  大陸:
    - continent | benua | တိုက်ကြီး
    - オーストラリア は 世界[せかい] で 一番[いちばん] 小[ちい]さい 大陸[たいりく] だ。: Australia is the world's smallest continent.
  見下ろす:
    - to look down over | memandang ke bawah | အပေါ်စီးမှ ကြည့်သည်
    - 山[やま] の 上[うえ] から 町[まち] を 見下[みお]ろした。: I looked down over the town from the top of the hill.
  はるか:
    - far off; by far | nun jauh | အလွန်ဝေးသော
    - はるか 遠[とお]く に 島[しま] が 見[み]える。: An island can be seen far off in the distance.
  ツアー:
    - package tour | tur | အစီအစဉ်ပါ ခရီးစဉ်
    - 昼[ひる]ご飯[はん] が 付[つ]いた バス の ツアー に 申[もう]し込[こ]んだ。: I signed up for a bus tour with lunch included.
  波:
    - wave | ombak | လှိုင်း
    - 今日[きょう] は 波[なみ] が 高[たか]くて、泳[およ]げない。: The waves are too high for swimming today.
  本州:
    - Honshu | Pulau Honshu | ဟွန်ရှူးကျွန်း
    - 本州[ほんしゅう] は 日本[にほん] で 最[もっと]も 大[おお]きい 島[しま] です。: Honshu is the largest island in Japan.
  くつろぐ:
    - to make oneself at home | melepas lelah | သက်တောင့်သက်သာ နားနေသည်
    - お 風呂[ふろ] の 後[あと]、畳[たたみ] の 部屋[へや] で くつろいだ。: After my bath I made myself at home in the tatami room.
  うろうろ:
    - wandering about | mondar-mandir | ယောင်လည်လည်
    - 出口[でぐち] が 分[わ]からなくて、駅[えき] の 中[なか] を うろうろ した。: I couldn't find the exit and wandered about the station.
kanji:
  再:
    - once more | sekali lagi | တစ်ဖန်
    - Now <one> <frame> after another is raised from the <soil>, as the town is built <once more>.
  鉄:
    - iron | besi | သံ
    - When you <lose> your <gold>, you make do with <iron>.
  観:
    - view; observe | mengamati | ကြည့်ရှု
    - At <noon> you sit still to <see> a <small bird>, and quietly <observe>.
  宿:
    - inn | penginapan | တည်းခိုခန်း
    - A <person> pays a <hundred> yen for a <roof> at the <inn>.
  独:
    - alone | sendiri | တစ်ကိုယ်တည်း
    - A <beast> with an <insect> in its fur is left all <alone>.
  景:
    - scenery | pemandangan | ရှုခင်း
    - The <sun> rising over the <capital> makes fine <scenery>.
  連:
    - link; take along | bersambung; mengajak | ဆက်တိုက်; ခေါ်သွား
    - One <car> follows another down the <road>, each one a <link>.
  団:
    - group | kelompok | အဖွဲ့
    - Packed an <inch> apart in one <enclosure> stands the tour <group>.
  葉:
    - leaf | daun | သစ်ရွက်
    - All over the <world>, both <grass> and <tree> come into <leaf>.
  航:
    - navigate | berlayar | ရေကြောင်းလေကြောင်း သွားလာ
    - On the <boat>, the captain lifts the <lid> of the chart <table> to <navigate>.
  照:
    - illuminate | menerangi | အလင်းပေး
    - In the dark, <shining> <flames> leap up to <illuminate>.
  谷:
    - valley | lembah | ချိုင့်ဝှမ်း
    - A <person> opens their <mouth> and hears <eight> echoes from the <valley>.
  州:
    - state; province | negara bagian | ပြည်နယ်
    - Each <dot> of land between the arms of the <river> is its own <state>.
grammar:
  to-ieba:
    means: speaking of; when you think of | bicara soal | ဆိုလို့ ပြောရရင်
    forms: いえば
    formation: noun + と いえば
    explain: と いえば picks up a word and says what it brings to mind. It can name the most typical thing, or turn the talk to something that you have just remembered.
    mistake:
      wrong: 静岡[しずおか] を いえば、お茶[ちゃ] です ね。
      right: 静岡[しずおか] と いえば、お茶[ちゃ] です ね。
      why: The word that you pick up is quoted with と.
    neighbour:
      〜と いう の は: と いう の は defines a word. と いえば gives an association.
    examples:
      - 秋[あき] <と いえば>、やはり 紅葉[こうよう] でしょう。: When you think of autumn, it has to be the leaves.
      - 連休[れんきゅう] <と いえば>、宿[やど] は もう 予約[よやく]した？: Speaking of the holidays, have you booked somewhere to stay?
      - 日本[にほん] の 山[やま] <と いえば>、まず 富士山[ふじさん] が 頭[あたま] に 浮[う]かぶ。: When you think of Japanese mountains, Fuji comes to mind first.
    exercises:
      - choose:
          北海道[ほっかいどう] と <いえば>、雪[ゆき] です ね。: When you think of Hokkaido, you think of snow.
        wrong:
          比[くら]べて: と 比[くら]べて means "compared with".
          一緒[いっしょ] に: と 一緒[いっしょ] に means "together with".
      - choose:
          温泉[おんせん] <と> いえば、いい 宿[やど] を 知[し]って います よ。: Speaking of hot springs, I know a good inn.
        wrong:
          に: に would mark a listener.
          で: The topic is quoted with と.
      - order:
          <夏[なつ] / と / いえば / 海[うみ] だ>。: When you think of summer, you think of the sea.
      - spot:
          <旅行[りょこう]> と いえば、写真[しゃしん] は できた？: Speaking of the trip, are the photos ready?
        error: 旅行[りょこう] の
        why: The noun comes directly before と.
  ka-no-you:
    means: just as if | seolah-olah | သလိုပဲ (တကယ်မဟုတ်)
    forms: まるで
    formation: まるで + plain verb + か の よう だ
    explain: か の よう だ compares something with a situation that you know is not real. まるで adds "just". It becomes か の ように before a verb and か の ような before a noun.
    mistake:
      wrong: まるで 空[そら] を 飛[と]んで いる か よう だ。
      right: まるで 空[そら] を 飛[と]んで いる か の よう だ。
      why: の is needed between か and よう.
    neighbour:
      〜よう だ: よう だ alone can be a real guess. か の よう だ is always unreal.
    examples:
      - この 町[まち] は、まるで 時間[じかん] が 止[と]まった <か の よう だ>。: In this town it is just as if time had stopped.
      - 山[やま] が 雲[くも] に 浮[う]かんで いる <か の ように> 見[み]える。: The mountain looks as if it were floating on the clouds.
      - 彼[かれ] は まるで 自分[じぶん] で 見[み]た <か の ように> 話[はな]す。: He talks just as if he had seen it himself.
    exercises:
      - choose:
          今日[きょう] は まるで 春[はる] が 来[き]た か <の> よう だ。: Today it is just as if spring had come.
        wrong:
          な: か is linked to よう with の.
          に: か is linked to よう with の.
      - choose:
          彼女[かのじょ] は 何[なに] も なかった か の <ように> 笑[わら]った。: She smiled as if nothing had happened.
        wrong:
          ような: ような comes before a noun.
          よう だ: よう だ ends the sentence.
      - type:
          紅葉[こうよう] で、山[やま] が <燃[も]えて いる> か の よう だ。: With the autumn leaves, it is as if the hill were burning.
        from: 燃[も]える
        also: もえる
        why: An ongoing state takes て いる before か の よう だ.
      - order:
          まるで <夢[ゆめ] を / 見[み]て いる / か の / よう だ>。: It is just as if I were dreaming.
  ni-kagiru:
    means: nothing beats | paling enak; paling baik | က အကောင်းဆုံးပဲ
    forms: 限[かぎ]る 限[かぎ]ります
    formation: noun, dictionary or ない form + に 限[かぎ]る
    explain: に 限[かぎ]る gives your own view that something is the best choice in a situation. It is a matter of taste or experience, not a measurable fact. On notices, it means "limited to".
    mistake:
      wrong: 疲[つか]れた 時[とき] は、寝[ね]た に 限[かぎ]る。
      right: 疲[つか]れた 時[とき] は、寝[ね]る に 限[かぎ]る。
      why: Use the dictionary form before に 限[かぎ]る.
    neighbour:
      〜とは 限[かぎ]らない: This looks like its negative but means "not necessarily".
    examples:
      - 寒[さむ]い 日[ひ] は 温泉[おんせん] <に 限[かぎ]る>。: On a cold day, nothing beats a hot spring.
      - 休日[きゅうじつ] は 家[いえ] で くつろぐ <に 限[かぎ]ります>。: On a day off, nothing beats relaxing at home.
      - 混[こ]む 時期[じき] は 出[で]かけない <に 限[かぎ]る>。: At busy times, the best thing is not to go out.
    exercises:
      - choose:
          暑[あつ]い 日[ひ] は 冷[つめ]たい お茶[ちゃ] に <限[かぎ]る>。: On a hot day, nothing beats cold tea.
        wrong:
          違[ちが]いない: に 違[ちが]いない is a guess.
          よる: に よる means "depends on".
      - choose:
          道[みち] に 迷[まよ]ったら、人[ひと] に <聞[き]く> に 限[かぎ]る。: When you are lost, nothing beats asking someone.
        wrong:
          聞[き]いて: The て form cannot take に.
          聞[き]こう: The volitional form cannot take に.
      - spot:
          旅[たび] は 電車[でんしゃ] <に> 限[かぎ]る。: For travelling, nothing beats the train.
        error: が
        why: The best choice is marked with に.
      - order:
          風邪[かぜ] の 時[とき] は <早[はや]く / 寝[ね]る / に / 限[かぎ]る>。: When you have a cold, nothing beats an early night.
  ni-sotte:
    means: along; in line with | menyusuri; sejalan dengan | တစ်လျှောက်; နဲ့အညီ
    forms: 沿[そ]って
    formation: noun + に 沿[そ]って
    explain: に 沿[そ]って means following the line of something long, such as a river or road. It also means keeping to a plan or to someone's wishes.
    mistake:
      wrong: 川[かわ] を 沿[そ]って 歩[ある]きましょう。
      right: 川[かわ] に 沿[そ]って 歩[ある]きましょう。
      why: The line that you follow takes に.
    neighbour:
      〜に 従[したが]って: に 従[したが]って is obeying. に 沿[そ]って is staying close to a line or plan.
    examples:
      - 谷[たに] <に 沿[そ]って> 歩[ある]く と、滝[たき] に 着[つ]きます。: Walk along the valley and you reach the waterfall.
      - 海岸[かいがん] <に 沿[そ]って> ホテル が 並[なら]んで いる。: Hotels stand in a row along the coast.
      - お客様[きゃくさま] の 希望[きぼう] <に 沿[そ]って>、日程[にってい] を 考[かんが]えます。: We plan the schedule in line with the customer's wishes.
    exercises:
      - choose:
          白[しろ]い 線[せん] に <沿[そ]って> 並[なら]んで ください。: Please queue along the white line.
        wrong:
          備[そな]えて: に 備[そな]えて means "in preparation for".
          つれて: に つれて links two changes.
      - choose:
          計画[けいかく] <に> 沿[そ]って、名所[めいしょ] を 巡[めぐ]った。: We toured the famous spots in line with the plan.
        wrong:
          を: 沿[そ]う takes に.
          で: 沿[そ]う takes に.
      - order:
          <この / 道[みち] に / 沿[そ]って> 行[い]って ください。: Go along this road.
      - spot:
          川[かわ] に <沿[そ]って> 桜[さくら] が 咲[さ]いて いる。: Cherry trees are in bloom along the river.
        error: ついて の
        why: '"Along" is に 沿[そ]って.'
  hodo-wa-nai:
    means: nothing is as … as | tidak ada yang se-… | လောက် … တာ မရှိဘူး
    formation: noun + ほど + adjective + noun + は ない
    explain: This says that something is the most of all, by denying that anything matches it. It gives a personal feeling. For a measurable fact, 一番[いちばん] is more natural.
    mistake:
      wrong: 旅[たび] ほど 楽[たの]しい もの は ある。
      right: 旅[たび] ほど 楽[たの]しい もの は ない。
      why: The pattern must end in a negative.
    neighbour:
      〜ほど 〜ない: Without もの は, it compares just two things.
    examples:
      - 知[し]らない 町[まち] を 歩[ある]く こと <ほど> わくわく する こと は ない。: Nothing is as exciting as walking round a strange town.
      - 自分[じぶん] の 家[いえ] <ほど> 落[お]ち着[つ]く 場所[ばしょ] は ない。: There is no place as restful as your own home.
      - 青木[あおき] さん <ほど> 山[やま] に 詳[くわ]しい 人[ひと] は いない。: No one knows the mountains as well as Mr Aoki.
    exercises:
      - choose:
          ここ の 夜景[やけい] <ほど> きれい な もの は ない。: Nothing is as beautiful as the night view here.
        wrong:
          しか: しか means "only".
          ずつ: ずつ means "each".
      - choose:
          命[いのち] ほど 大切[たいせつ] な もの は <ない>。: Nothing is as precious as life.
        wrong:
          ある: The pattern needs a negative.
          いない: いない is for people and animals.
      - order:
          <母[はは] の / 料理[りょうり] ほど / おいしい / もの は / ない>。: Nothing is as tasty as my mother's cooking.
      - spot:
          ただ ほど <高[たか]い> もの は ない。: Nothing is as expensive as what is free.
        error: 高[たか]く
        why: The adjective describes もの, so it keeps its い.
passages:
  wrong-bus:
    title: The bus we missed | Bus yang terlewat | မမီလိုက်တဲ့ ဘတ်စ်ကား
    lines:
      - ¶ 秋[あき] の 連休[れんきゅう] に、エマ と 山[やま] の 温泉[おんせん] へ 行[い]った。: Over the autumn holidays I went to a mountain hot spring with Emma.
      - この 地方[ちほう] の 名所[めいしょ] と いえば 巨大[きょだい] な 滝[たき] で、私[わたし]たち も バス の ツアー で 見[み] に 行[い]く はず だった。: The famous spot in that region is a gigantic waterfall, and we were supposed to see it on a bus tour.
      - ところが、お土産[みやげ] の 店[みせ] を うろうろ して いる 間[あいだ] に、集合[しゅうごう] の 時間[じかん] を 過[す]ぎて しまった。: But while we wandered round the souvenir shops, the meeting time went by.
      - ¶ がっかり して 宿[やど] に 戻[もど]る と、フロント の 人[ひと] が、裏[うら] の 川[かわ] に 沿[そ]って 歩[ある]いて みる ように 勧[すす]めて くれた。: When we went back to the inn disappointed, the person at the desk suggested walking along the river behind it.
      - 一時間[いちじかん] ほど 登[のぼ]る と、谷[たに] を 見下[みお]ろす 場所[ばしょ] に 出[で]た。: After about an hour's climb we came out at a spot overlooking the valley.
      - 太陽[たいよう] に 照[て]らされた 紅葉[こうよう] が 輝[かがや]いて、まるで 谷[たに] が 燃[も]えて いる か の よう だった。: The autumn leaves glittered in the sun, just as if the valley were on fire.
      - はるか 遠[とお]く には、あの 滝[たき] も 糸[いと] の ように 見[み]えた。: Far in the distance we could even see the waterfall, like a thread.
      - 団体[だんたい] の 客[きゃく] は 一人[ひとり] も いなくて、私[わたし]たち は 夕方[ゆうがた] まで のんびり 過[す]ごした。: There was not one tour group, and we stayed at our leisure until evening.
      - ¶ 予定[よてい] に なかった 風景[ふうけい] に 出会[であ]う こと ほど、うれしい こと は ない。: Nothing is as delightful as coming across a landscape that was not in the plan.
      - 次[つぎ] の 旅[たび] では、何[なに] も 決[き]めない 日[ひ] を 作[つく]る つもり だ。: On my next trip I mean to leave one day unplanned.
    questions:
      - ask: 二人[ふたり] が ツアー に 参加[さんか]しなかった の は なぜ です か。
        right: 店[みせ] を 見[み]て いて、遅[おく]れた から
        wrong:
          - フロント の 人[ひと] に 止[と]められた から
          - 団体[だんたい] の 客[きゃく] が 多[おお]かった から
          - 滝[たき] より 紅葉[こうよう] が 見[み]たかった から
        evidence: 3
      - ask: この 人[ひと] は 今回[こんかい] の 旅[たび] を どう 思[おも]って います か。
        right: 計画[けいかく] と 違[ちが]った が、満足[まんぞく] だ
        wrong:
          - 滝[たき] が 全然[ぜんぜん] 見[み]えなくて、残念[ざんねん] だ
          - もっと 細[こま]かく 計画[けいかく]する べき だった
          - 時間[じかん] が 足[た]りなくて、忙[いそが]しかった
        evidence: 9
dialogues:
  which-room:
    title: Sea side or mountain side? | Sisi laut atau sisi gunung? | ပင်လယ်ဘက်လား တောင်ဘက်လား
    scene: phone
    lines:
      - (min) もしもし、来月[らいげつ] の 十日[とおか] に、一人[ひとり] で 宿泊[しゅくはく]したい んです が。: Hello, I'd like to stay on the tenth of next month, just for one.
      - (woman) ありがとうございます。海[うみ] が 見[み]える お 部屋[へや] が 一万円[いちまんえん]、山[やま] が 見[み]える お 部屋[へや] が 八千円[はっせんえん] でございます。: Thank you. A room with a sea view is 10,000 yen, and one with a mountain view is 8,000.
      - (min) どちら が 人気[にんき] です か。: Which is more popular?
      - (woman) この 宿[やど] と いえば、海[うみ] です ね。港[みなと] の 夜景[やけい] が 見事[みごと] です よ。: This inn is known for the sea. The night view of the harbour is splendid.
      - (min) いい です ね。山[やま] の ほう は、何[なに] が 見[み]えます か。: That sounds good. What can you see on the mountain side?
      - (woman) 夜[よる] は 何[なに] も 見[み]えません が、晴[は]れた 朝[あさ] は 富士山[ふじさん] が 見[み]えます。: Nothing at night, but on a clear morning you can see Mount Fuji.
      - (min) それなら、そちら に 限[かぎ]ります。いつか 登[のぼ]る の が 夢[ゆめ] な んです。もし 雨[あめ] だったら、キャンセル できます か。: Then nothing beats that one. It's my dream to climb it one day. Can I cancel if it rains?
      - (woman) 前[まえ] の 日[ひ] まで は 無料[むりょう] です。でも、雨[あめ] でも 大丈夫[だいじょうぶ] です よ。お 風呂[ふろ] の 壁[かべ] に 巨大[きょだい] な 富士山[ふじさん] の 絵[え] が ございます。: It's free up to the day before. But you'll be fine even if it rains. We have a gigantic picture of Fuji on the bathroom wall.
    questions:
      - ask: ミン さん は どの 部屋[へや] を 選[えら]びました か。
        right: 八千円[はっせんえん] の、山[やま] が 見[み]える 部屋[へや]
        wrong:
          - 一万円[いちまんえん] の、山[やま] が 見[み]える 部屋[へや]
          - 八千円[はっせんえん] の、海[うみ] が 見[み]える 部屋[へや]
          - 一万円[いちまんえん] の、海[うみ] が 見[み]える 部屋[へや]
        evidence: 7
      - ask: 女[おんな]の人[ひと] が 「雨[あめ] でも 大丈夫[だいじょうぶ]」 と 言[い]った の は なぜ です か。
        right: 富士山[ふじさん] の 絵[え] が 見[み]られる から
        wrong:
          - 港[みなと] の 夜景[やけい] が 見[み]られる から
          - その 日[ひ] でも キャンセル できる から
          - 部屋[へや] を 変[か]える こと が できる から
        evidence: 8
checked: 八千円[はっせんえん] 上[うえ] 後[あと] 間[あいだ]
