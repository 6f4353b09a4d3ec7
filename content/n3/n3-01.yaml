words:
  条件:
    - condition; requirement | syarat | သတ်မှတ်ချက်
    - 駅[えき] に 近[ちか]い こと が、部屋[へや] を 選[えら]ぶ 第一[だいいち] の 条件[じょうけん] です。: Being near a station is my first requirement in choosing a room.
  設備:
    - equipment; fittings | perlengkapan; sarana | တပ်ဆင်ထားသော ပစ္စည်းကိရိယာ
    - 建物[たてもの] は 古[ふる]い です が、台所[だいどころ] の 設備[せつび] は 新[あたら]しい です。: The building is old, but the kitchen fittings are new.
  戸:
    - sliding door | pintu geser | ဘေးဆွဲတံခါး
    - 押[お]し入[い]れ の 戸[と] が 重[おも]くて、なかなか 開[あ]かない。: The closet door is heavy and just won't slide open.
  以前:
    - formerly; before | dahulu; sebelumnya | ယခင်က
    - 以前[いぜん] は 寮[りょう] に いました が、今[いま] は アパート に 住[す]んで います。: I used to be in a dormitory, but now I live in a flat.
  快適:
    - comfortable | nyaman | သက်သောင့်သက်သာရှိသော
    - エアコン が ある ので、夏[なつ] も 快適[かいてき] です。: There is an air conditioner, so it is comfortable even in summer.
  契約:
    - contract | kontrak | စာချုပ်
    - サイン する 前[まえ] に、契約[けいやく] について 説明[せつめい] を 受[う]けた。: Before signing, I had the contract explained to me.
  位置:
    - position | posisi; letak | တည်နေရာ
    - ベッド の 位置[いち] を 変[か]えたら、部屋[へや] が 広[ひろ]く なった。: When I changed the position of the bed, I had more room.
  天井:
    - ceiling | langit-langit | မျက်နှာကြက်
    - 天井[てんじょう] が 低[ひく]くて、手[て] が 届[とど]きそう だ。: The ceiling is so low that I can almost reach it.
  〜向き:
    - facing; suited to | menghadap; cocok untuk | ဘက်လှည့်; နှင့်သင့်တော်သော
    - 南[みなみ] 向[む]き の 部屋[へや] は 冬[ふゆ] も 暖[あたた]かい。: A south-facing room is warm even in winter.
  清潔:
    - clean; hygienic | bersih; higienis | သန့်ရှင်းသော
    - 毎日[まいにち] 洗[あら]った 清潔[せいけつ] な タオル を 使[つか]いましょう。: Use a clean, washed towel every day.
  更新:
    - renewal; update | pembaruan | သက်တမ်းတိုးခြင်း
    - 来月[らいげつ] ビザ が 切[き]れる ので、更新[こうしん] に 行[い]きます。: My visa runs out next month, so I am going to get it renewed.
  方向:
    - direction | arah | ဦးတည်ရာ
    - 駅[えき] と 反対[はんたい] の 方向[ほうこう] に 歩[ある]いて しまった。: I walked in the opposite direction from the station.
  柱:
    - pillar; post | tiang | တိုင်
    - 太[ふと]い 柱[はしら] に 古[ふる]い 時計[とけい] が かけて ある。: An old clock hangs on the thick pillar.
  移る:
    - to move; to shift | berpindah | ပြောင်းရွှေ့သည်
    - 一階[いっかい] から 三階[さんがい] の 部屋[へや] に 移[うつ]りました。: I moved from the first floor to a room on the third.
  不満:
    - dissatisfied; discontent | tidak puas | မကျေနပ်မှု
    - 狭[せま]い こと 以外[いがい]、この 部屋[へや] に 不満[ふまん] は ない。: Apart from its small size, I am not dissatisfied with this room.
  住宅:
    - housing | perumahan; rumah tinggal | လူနေအိမ်
    - 畑[はたけ] だった 所[ところ] に 新[あたら]しい 住宅[じゅうたく] が 並[なら]んで いる。: New housing stands where there used to be fields.
  周囲:
    - surroundings | sekeliling | ပတ်ပတ်လည်
    - アパート の 周囲[しゅうい] には 店[みせ] が 一[ひと]つ も ない。: There is not a single shop around the flats.
  奥:
    - far end; inner part | bagian dalam; ujung | အတွင်းဘက်အဆုံး
    - トイレ は 廊下[ろうか] の 一番[いちばん] 奥[おく] に あります。: The toilet is at the far end of the corridor.
  移す:
    - to move something | memindahkan | နေရာရွှေ့သည်
    - 机[つくえ] を 窓[まど] の そば に 移[うつ]しました。: I moved the desk next to the window.
  新た:
    - fresh; new (formal) | baru (formal) | အသစ်တစ်ဖန်
    - 四月[しがつ] から 新[あら]た な 生活[せいかつ] が 始[はじ]まる。: A new life begins in April.
  不動産:
    - real estate | properti | အိမ်ခြံမြေ
    - 不動産[ふどうさん] の 会社[かいしゃ] で 部屋[へや] を 紹介[しょうかい]して もらった。: A real estate company found me a room.
  中心:
    - centre | pusat | ဗဟို
    - 町[まち] の 中心[ちゅうしん] に 近[ちか]い 所[ところ] は 家賃[やちん] が 高[たか]い。: Rents are high near the centre of town.
  コンセント:
    - power socket | stopkontak | ပလပ်ပေါက်
    - 冷蔵庫[れいぞうこ] を 置[お]きたい の に、ここ には コンセント が ない。: I want to put the fridge here, but there is no socket.
  含む:
    - to contain | mengandung | ပါဝင်သည်
    - この 果物[くだもの] は 水[みず] を たくさん 含[ふく]んで いる。: This fruit contains a lot of water.
  理想:
    - ideal | ideal; idaman | စံပြ; စိတ်ကူးထဲကအတိုင်း
    - 海[うみ] が 見[み]える 家[いえ] に 住[す]む の が 私[わたし] の 理想[りそう] です。: My ideal is to live in a house with a sea view.
  物件:
    - property on offer | unit properti | ငှားရန် ရောင်းရန် အိမ်ခန်း
    - ペット が 飼[か]える 物件[ぶっけん] を 探[さが]して います。: I am looking for a property where I can keep a pet.
  距離:
    - distance | jarak | အကွာအဝေး
    - 家[いえ] から 工場[こうじょう] までの 距離[きょり] は 二[に]キロ です。: The distance from home to the factory is two kilometres.
  収納:
    - storage | tempat penyimpanan | ပစ္စည်းသိမ်းစရာနေရာ
    - 収納[しゅうのう] が 少[すく]なくて、服[ふく] を しまう 場所[ばしょ] が ない。: There is so little storage that I have nowhere to put my clothes.
  含める:
    - to include | memasukkan; menyertakan | ထည့်သွင်းသည်
    - 私[わたし] を 含[ふく]めて 四人[よにん] で 住[す]んで います。: Four of us live here, including me.
  薄暗い:
    - dim; gloomy | remang-remang | မှိန်ပျပျ
    - 窓[まど] が 小[ちい]さい ので、昼間[ひるま] でも 薄暗[うすぐら]い。: The window is small, so it is dim even in the daytime.
  敷金:
    - rental deposit | uang jaminan sewa | အိမ်ငှားစပေါ်ငွေ
    - 部屋[へや] を きれい に 使[つか]えば、敷金[しききん] は 戻[もど]って きます。: If you keep the room nice, you get the deposit back.
  徒歩:
    - on foot | berjalan kaki | ခြေလျင်
    - 駅[えき] から 徒歩[とほ] で 十分[じゅっぷん] かかります。: It takes ten minutes on foot from the station.
  面積:
    - area (size) | luas | ဧရိယာ
    - 北海道[ほっかいどう] の 面積[めんせき] は 静岡[しずおか] の 十倍[じゅうばい] 以上[いじょう] だ。: Hokkaido has more than ten times the area of Shizuoka.
  詰める:
    - to pack; to stuff | mengemas; menjejalkan | သိပ်ထည့်သည်
    - スーツケース に 冬[ふゆ] の 服[ふく] を 詰[つ]めた。: I packed my winter clothes into the suitcase.
  実際:
    - reality; in practice | kenyataan; sebenarnya | လက်တွေ့
    - 写真[しゃしん] では 広[ひろ]そう だった が、実際[じっさい] は 狭[せま]かった。: It looked big in the photo, but in reality it was small.
  礼金:
    - key money | uang terima kasih sewa | အိမ်ရှင်ကို ပေးရသော လက်ဆောင်ငွေ
    - 礼金[れいきん] は 大家[おおや] さん への お礼[れい] な ので、戻[もど]りません。: Key money is a thank-you to the landlord, so you don't get it back.
  環境:
    - environment | lingkungan | ပတ်ဝန်းကျင်
    - 緑[みどり] が 多[おお]くて、子供[こども] を 育[そだ]てる の に いい 環境[かんきょう] だ。: With so much greenery, it is a good environment for raising children.
  段ボール:
    - cardboard; cardboard box | kardus | ကတ်ထူပုံး
    - 引[ひ]っ越[こ]し の ため に、スーパー で 段[だん]ボール を もらった。: I got some cardboard boxes at the supermarket for the move.
  備える:
    - to prepare for; to equip | bersiap; melengkapi | ကြိုတင်ပြင်ဆင်သည်
    - 地震[じしん] に 備[そな]えて、水[みず] を 買[か]って おいた。: I bought water to prepare for an earthquake.
  ただし:
    - however; provided that | hanya saja; dengan syarat | သို့ရာတွင်
    - ペット は 飼[か]えます。ただし、一匹[いっぴき] だけ です。: You may keep a pet. However, only one.
  費用:
    - cost; expense | biaya | ကုန်ကျစရိတ်
    - 引[ひ]っ越[こ]し の 費用[ひよう] は 会社[かいしゃ] が 払[はら]って くれた。: The company paid the cost of the move.
  騒音:
    - noise | kebisingan | ဆူညံသံ
    - 車[くるま] の 騒音[そうおん] が ひどくて 眠[ねむ]れない。: The traffic noise is so bad that I can't sleep.
  一人暮らし:
    - living alone | tinggal sendiri | တစ်ယောက်တည်းနေခြင်း
    - 家族[かぞく] の 家[いえ] を 出[で]て、一人暮[ひとりぐ]らし を 始[はじ]めた。: I left the family home and started living alone.
  眺める:
    - to gaze at | memandangi | ငေးကြည့်သည်
    - ベランダ から 富士山[ふじさん] を 眺[なが]める の が 好[す]き です。: I like gazing at Mount Fuji from the balcony.
  ほぼ:
    - nearly; more or less | hampir | နီးပါး
    - 引[ひ]っ越[こ]し の 準備[じゅんび] は ほぼ 終[お]わりました。: I have nearly finished getting ready for the move.
  管理:
    - management; upkeep | pengelolaan | စီမံထိန်းသိမ်းခြင်း
    - この アパート は 小野[おの] さん が 管理[かんり]して います。: Mrs Ono manages these flats.
  日当たり:
    - sunlight a place gets | paparan sinar matahari | နေရောင်ရရှိမှု
    - 日当[ひあ]たり が いい ので、ぬれた 服[ふく] も すぐ 乾[かわ]く。: It gets plenty of sun, so wet clothes dry quickly.
  都会:
    - big city | kota besar | မြို့ကြီးပြကြီး
    - 田舎[いなか] の 静[しず]か さ より、都会[とかい] の 便利[べんり] さ を 選[えら]んだ。: I chose the convenience of the city over the quiet of the country.
  面する:
    - to face onto | menghadap ke | မျက်နှာမူသည်
    - この 部屋[へや] は 大[おお]きな 通[とお]り に 面[めん]して いる。: This room faces onto a main street.
  案外:
    - more than expected | ternyata; di luar dugaan | ထင်ထားတာထက်
    - 難[むずか]しい と 思[おも]って いた が、手続[てつづ]き は 案外[あんがい] 簡単[かんたん] だった。: I thought it would be hard, but the paperwork was easier than expected.
  保証人:
    - guarantor | penjamin | အာမခံသူ
    - 部屋[へや] を 借[か]りる 時[とき]、社長[しゃちょう] が 保証人[ほしょうにん] に なって くれた。: When I rented the room, the company president acted as my guarantor.
  合鍵:
    - spare key | kunci duplikat | သော့ပို
    - かぎ を なくす と 困[こま]る ので、合鍵[あいかぎ] を 作[つく]った。: I had a spare made because I would be stuck if I lost my key.
  中古:
    - second-hand | bekas | တစ်ပတ်ရစ်
    - 新[あたら]しい の は 高[たか]い から、中古[ちゅうこ] の 洗濯機[せんたくき] を 買[か]った。: New ones are expensive, so I bought a second-hand washing machine.
  離れる:
    - to be away from; to leave | berjauhan; meninggalkan | ဝေးကွာသည်
    - 家族[かぞく] と 離[はな]れて 暮[く]らす の は 寂[さび]しい。: It is lonely living away from my family.
  さっそく:
    - right away; eagerly | langsung; segera | ချက်ချင်းပင်
    - 新[あたら]しい 鍋[なべ] が 届[とど]いた ので、さっそく 使[つか]って みた。: My new pot arrived, so I tried it out right away.
kanji:
  設:
    - set up | mendirikan | တည်ထောင်
    - The foreman shouts the <words> and you swing the <club>, driving in pegs to <set up> the tent.
  戸:
    - door | pintu | တံခါး
    - One leaf of a gate hangs on its long post under a beam. It is a single <door>.
  位:
    - rank | peringkat | အဆင့်
    - At court, where each <person> may <stand> shows his <rank>.
  置:
    - put | meletakkan | ထား
    - Lay the <net> out <straight> on the sand. That is the place to <put> it.
  向:
    - turn towards | menghadap | မျက်နှာမူ
    - A <slash> of light falls on the window <frame>, and with open <mouth> you <turn towards> it.
  満:
    - full | penuh | ပြည့်
    - Rain <water> covers the <grass> on <both> banks. The river is <full>.
  想:
    - imagine | membayangkan | စိတ်ကူး
    - When love is <mutual>, each <heart> can <imagine> the other from far away.
  面:
    - mask; face | topeng; muka | မျက်နှာဖုံး; မျက်နှာပြင်
    - Under <one> brow and a <slash> of a nose, an <eye> peers from a wooden <enclosure>. It is a <mask>.
  実:
    - real; fruit | nyata; buah | အစစ်အမှန်; အသီး
    - Under one <roof>, <three> witnesses saw the same <person>, so the story must be <real>.
  際:
    - edge; occasion | tepi; kesempatan | အစွန်း; အခါ
    - The whole village climbs the <hill> for the <festival> and dances right to the <edge>.
  当:
    - hit the mark | tepat sasaran | ထိမှန်
    - Pinch a <small> dart in your <fingers>, let go, and <hit the mark>.
  保:
    - keep | memelihara | ထိန်းသိမ်း
    - A <person> puts food in the <mouth> of a chick in a <tree>, to <keep> it alive.
grammar:
  uchi-ni:
    means: while it is still so; before it changes | selagi; mumpung | အခြေအနေ မပြောင်းခင်
    forms: うちに
    formation: dictionary form, ている, ない form, い-adjective, な-adjective + な, noun + の → + うちに
    explain: うちに tells you to use a state before it ends, while it is still light or still hot. With ない it means "before something happens". After ている it can also describe a change that crept up while you were busy.
    mistake:
      wrong: 雨[あめ] が 降[ふ]る うちに 帰[かえ]りましょう。
      right: 雨[あめ] が 降[ふ]らない うちに 帰[かえ]りましょう。
      why: For "before it rains", name the state that still holds, which is not raining.
    neighbour:
      〜間[あいだ] に: 間[あいだ] に just marks a period. うちに adds that the chance will soon be gone.
    examples:
      - 明[あか]るい <うちに> 荷物[にもつ] を 運[はこ]んで しまおう。: Let's get the luggage moved while it is still light.
      - 忘[わす]れない <うちに>、新[あたら]しい 住所[じゅうしょ] を メモ して おきます。: I'll note down the new address before I forget it.
      - 住[す]んで いる <うちに>、この 町[まち] が 好[す]き に なった。: As I went on living here, I came to like this town.
    exercises:
      - choose:
          温[あたた]かい <うちに> 食[た]べて ください。: Please eat it while it is still warm.
        wrong:
          までに: までに sets a deadline and cannot follow an adjective.
          前[まえ] に: 前[まえ] に means "before", and does not follow an adjective.
      - choose:
          店[みせ] が <混[こ]まない> うちに 買[か]い物[もの] を しよう。: Let's shop before the store gets crowded.
        wrong:
          混[こ]む: '"Before it happens" needs the ない form with うちに.'
          混[こ]んだ: The た form does not come before うちに here.
      - type:
          暗[くら]く <ならない> うちに 帰[かえ]りなさい。: Come home before it gets dark.
        from: なる
        why: Use the ない form for the state that still holds.
      - spot:
          父[ちち] が 元気[げんき] <な> うちに、日本[にほん] を 案内[あんない]したい。: I want to show my father round Japan while he is still well.
        error: だ
        why: A な-adjective takes な before うちに.
  wari-ni:
    means: considering; more or less than you would expect | padahal; untuk ukuran | နဲ့စာရင် ထင်ထားသလို မဟုတ်ဘဲ
    forms: わりに わりには
    formation: plain verb, い-adjective, な-adjective + な, noun + の → + わりに
    explain: わりに sets up an expectation and says that the result is out of proportion to it. It goes well with things that come in degrees, such as price, age and effort. The surprise may be good or bad.
    mistake:
      wrong: この 部屋[へや] は 家賃[やちん] わりに 広[ひろ]い。
      right: この 部屋[へや] は 家賃[やちん] の わりに 広[ひろ]い。
      why: A noun needs の before わりに.
    neighbour:
      〜のに: のに marks any let-down or contradiction. わりに weighs one degree against another.
    examples:
      - この アパート は 古[ふる]い <わりに> きれい です。: These flats are nice, considering how old they are.
      - 小野[おの] さん は 年[とし] の <わりに> 若[わか]く 見[み]える。: Mrs Ono looks young for her age.
      - よく 寝[ね]た <わりに>、体[からだ] が だるい。: I feel sluggish, considering how well I slept.
    exercises:
      - choose:
          駅[えき] に 近[ちか]い <わりに> 家賃[やちん] が 安[やす]い。: The rent is low, considering that it is near the station.
        wrong:
          うちに: うちに means "while it is still so".
          ため に: ため に would make being near the station the cause of the low rent.
      - choose:
          この 店[みせ] は 値段[ねだん] <の> わりに おいしい。: This place is good for the price.
        wrong:
          な: な follows な-adjectives, and 値段[ねだん] is a noun.
          だ: だ never comes before わりに.
      - order:
          弟[おとうと] は <よく / 食[た]べる / わりに / 太[ふと]らない>。: Considering how much he eats, my brother doesn't put on weight.
      - spot:
          この 仕事[しごと] は 大変[たいへん] <な> わりに 給料[きゅうりょう] が 安[やす]い。: This job pays little, considering how hard it is.
        error: で
        why: A な-adjective takes な before わりに.
  kawari-ni:
    means: instead of; in exchange for | sebagai ganti; sebagai imbalan | အစား; အပြန်အလှန်အနေနဲ့
    formation: plain verb, い-adjective, な-adjective + な, noun + の → + 代[か]わり に
    explain: 代[か]わり に puts one thing in the place of another. Between two clauses it often describes a trade, where a good point pays for a bad one, or one favour for another.
    mistake:
      wrong: 母[はは] 代[か]わり に 私[わたし] が 銀行[ぎんこう] へ 行[い]きました。
      right: 母[はは] の 代[か]わり に 私[わたし] が 銀行[ぎんこう] へ 行[い]きました。
      why: To say that you went in someone's place, link the person with の.
    neighbour:
      〜わりに: わりに says that a result is surprising. 代[か]わり に says that two things balance out.
    examples:
      - この 部屋[へや] は 狭[せま]い <代[か]わり に>、駅[えき] に 近[ちか]い。: This room is small, but in exchange it is near the station.
      - 机[つくえ] の <代[か]わり に> 箱[はこ] を 使[つか]って います。: I am using a box instead of a desk.
      - 引[ひ]っ越[こ]し を 手伝[てつだ]って もらう <代[か]わり に>、夕飯[ゆうはん] を 作[つく]る よ。: In return for your help with the move, I'll make dinner.
    exercises:
      - choose:
          日曜日[にちようび] に 働[はたら]く <代[か]わり に>、月曜日[げつようび] に 休[やす]みます。: In exchange for working on Sunday, I'll take Monday off.
        wrong:
          わりに: わりに marks a surprise, not a trade.
          うちに: うちに means "while", and these are two different days.
      - choose:
          砂糖[さとう] <の> 代[か]わり に 果物[くだもの] を 入[い]れた。: I put in fruit instead of sugar.
        wrong:
          を: The thing replaced is linked with の, not を.
          に: に comes after 代[か]わり, not before it.
      - order:
          <電話[でんわ] を / かける / 代[か]わり に>、メール を 送[おく]った。: Instead of making a call, I sent an email.
      - spot:
          都会[とかい] は 便利[べんり] <な> 代[か]わり に、家賃[やちん] が 高[たか]い。: The city is convenient, but you pay for it in rent.
        error: に
        why: A な-adjective takes な before 代[か]わり に.
  ni-kurabete:
    means: compared with | dibandingkan dengan | နဲ့ နှိုင်းယှဉ်ရင်
    formation: noun + に 比[くら]べて
    explain: に 比[くら]べて names the standard that you measure something against. It sounds more objective than より and is common in reports. In writing it is often shortened to に 比[くら]べ.
    mistake:
      wrong: 東京[とうきょう] を 比[くら]べて、静岡[しずおか] は 家賃[やちん] が 安[やす]い。
      right: 東京[とうきょう] に 比[くら]べて、静岡[しずおか] は 家賃[やちん] が 安[やす]い。
      why: The standard takes に (or と). を would mark the things that someone is comparing.
    neighbour:
      〜より: より can also state a preference. に 比[くら]べて only describes a difference.
    slip: particle
    examples:
      - 前[まえ] の 部屋[へや] <に 比[くら]べて>、ここ は ずっと 静[しず]か だ。: Compared with my last room, this one is much quieter.
      - 今年[ことし] は 去年[きょねん] <に 比[くら]べて> 雨[あめ] が 多[おお]い。: There is more rain this year compared with last year.
      - 以前[いぜん] <に 比[くら]べて>、外国人[がいこくじん] が 借[か]りられる 部屋[へや] が 増[ふ]えた。: Compared with before, there are more rooms that foreigners can rent.
    exercises:
      - choose:
          一階[いっかい] <に 比[くら]べて>、二階[にかい] は 明[あか]るい。: Compared with the first floor, the second is bright.
        wrong:
          について: について gives a topic, not a standard.
          の 代[か]わり に: の 代[か]わり に replaces one thing with another.
      - choose:
          バス <に> 比[くら]べて、電車[でんしゃ] は 時間[じかん] どおり に 来[く]る。: Compared with buses, trains come on time.
        wrong:
          を: The standard of comparison is not the object.
          で: で marks a means, not a standard.
      - order:
          <私[わたし] の / 国[くに] に / 比[くら]べて>、日本[にほん] の 冬[ふゆ] は 寒[さむ]い。: Compared with my country, Japan has cold winters.
      - type:
          兄[あに] に <比[くら]べて>、私[わたし] は 背[せ] が 低[ひく]い。: Compared with my brother, I am short.
        from: 比[くら]べる
        also: くらべ くらべると くらべれば くらべたら
        why: The pattern uses the て form.
  ni-totte:
    means: for; from the viewpoint of | bagi | အတွက်တော့; အမြင်အရ
    forms: にとって とって
    formation: person or group + に とって
    explain: に とって gives the viewpoint from which something is judged. A judgement follows, such as important, hard or precious. It is not used for an action done for someone, or with 好[す]き and 賛成[さんせい].
    mistake:
      wrong: 母[はは] に とって セーター を 買[か]いました。
      right: 母[はは] の ため に セーター を 買[か]いました。
      why: An action done for someone takes の ため に.
    neighbour:
      〜の ため に: の ため に says who benefits from an action. に とって says whose judgement it is.
    examples:
      - 私[わたし] <に とって>、一番[いちばん] 大切[たいせつ] な 条件[じょうけん] は 家賃[やちん] です。: For me, the most important condition is the rent.
      - この 階段[かいだん] は お年寄[としよ]り <に とって> 危険[きけん] だ。: These stairs are dangerous for elderly people.
      - 小野[おの] さん <に とって>、モチ は 家族[かぞく] です。: To Mrs Ono, Mochi is family.
    exercises:
      - choose:
          学生[がくせい] <に とって>、五万円[ごまんえん] は 大[おお]きな お金[かね] だ。: For a student, 50,000 yen is a lot of money.
        wrong:
          について: について means "about", not "in the eyes of".
          に 比[くら]べて: Students are not being compared with money.
      - choose:
          外国人[がいこくじん] <に とって>、敬語[けいご] は 難[むずか]しい。: For foreigners, honorific language is difficult.
        wrong:
          の ため に: の ため に is for purposes and favours, not judgements.
          の 代[か]わり に: の 代[か]わり に means "in place of".
      - order:
          ここ は <私[わたし] に / とって / 特別[とくべつ] な / 場所[ばしょ] です>。: This is a special place for me.
      - spot:
          娘[むすめ] <の ため に> 弁当[べんとう] を 作[つく]った。: I made a packed lunch for my daughter.
        error: に とって
        why: Making lunch is an action for someone, not a judgement.
passages:
  two-flats:
    title: Emma's two flats | Dua apartemen pilihan Emma | အမ်မာ့ရဲ့ အခန်းနှစ်ခန်း
    lines:
      - ¶ 今[いま] の アパート の 契約[けいやく] が 三月[さんがつ] で 終[お]わる。: The lease on my present flat ends in March.
      - 夜[よる] も 車[くるま] の 騒音[そうおん] が ひどい ので、更新[こうしん]しない で 引[ひ]っ越[こ]し を する こと に した。: The traffic noise is bad even at night, so I decided to move rather than renew.
      - ¶ 土曜日[どようび] に 物件[ぶっけん] を 二[ふた]つ 見[み]に 行[い]った。: On Saturday I went to see two properties.
      - 最初[さいしょ] の 部屋[へや] は 駅[えき] から 徒歩[とほ] 三分[さんぷん] で、設備[せつび] も 新[あたら]しく、写真[しゃしん] では 理想[りそう] の 部屋[へや] だった。: The first was three minutes' walk from the station, with new fittings, and in the photos it was ideal.
      - しかし、実際[じっさい] に 入[はい]って みる と、窓[まど] が 隣[となり] の ビル に 面[めん]して いて、昼[ひる] でも 薄暗[うすぐら]かった。: But when I actually went in, the window faced the next building and it was dim even at midday.
      - ¶ 次[つぎ] の 部屋[へや] は 町[まち] の 中心[ちゅうしん] から 離[はな]れて いる 代[か]わり に、周囲[しゅうい] が 静[しず]か で、古[ふる]い わりに 清潔[せいけつ] だった。: The next was far from the town centre, but in exchange the area was quiet, and it was clean for its age.
      - 収納[しゅうのう] が 少[すく]ない の は 不満[ふまん] だった が、奥[おく] の 戸[と] を 開[あ]けたら、目[め] の 前[まえ] に 富士山[ふじさん] が あった。: I was unhappy with the lack of storage, but when I slid open the far door, there was Mount Fuji right in front of me.
      - 山[やま] が 好[す]き な 私[わたし] に とって、これ 以上[いじょう] の 条件[じょうけん] は ない。: For a mountain lover like me, nothing could beat that.
      - ¶ ほか の 人[ひと] に 取[と]られない うちに、その 日[ひ] に 申[もう]し込[こ]んだ。: I applied that same day, before anyone else could take it.
      - 今[いま] は 段[だん]ボール に 荷物[にもつ] を 詰[つ]めながら、どの 服[ふく] を 捨[す]てる か 考[かんが]えて いる。: Now I am packing boxes and wondering which clothes to throw out.
      - 荷物[にもつ] は 少[すく]なく なる が、新[あら]た な 生活[せいかつ] が 今[いま] から 楽[たの]しみ だ。: I will have fewer things, but I am already looking forward to my new life.
    questions:
      - ask: エマ さん が 今[いま] の アパート を 出[で]る の は なぜ です か。
        right: 外[そと] の 音[おと] が うるさい から
        wrong:
          - 昼[ひる] でも 部屋[へや] が 暗[くら]い から
          - 駅[えき] から 遠[とお]すぎる から
          - 服[ふく] を しまう 所[ところ] が ない から
        evidence: 2
      - ask: 最初[さいしょ] に 見[み]た 部屋[へや] の 問題[もんだい] は 何[なん] でした か。
        right: 日当[ひあ]たり が 悪[わる]かった
        wrong:
          - 設備[せつび] が 古[ふる]かった
          - 収納[しゅうのう] が 少[すく]なかった
          - 駅[えき] から 離[はな]れて いた
        evidence: 5
      - ask: エマ さん が 部屋[へや] を 決[き]めた 一番[いちばん] の 理由[りゆう] は 何[なん] です か。
        right: 好[す]き な 山[やま] が 見[み]える こと
        wrong:
          - 町[まち] の 中心[ちゅうしん] に ある こと
          - 部屋[へや] が 清潔[せいけつ] な こと
          - 周囲[しゅうい] が 静[しず]か な こと
        evidence: 8
dialogues:
  estate-agent:
    title: What it really costs | Biaya yang sebenarnya | တကယ် ကုန်ကျမယ့်ငွေ
    scene: counter
    lines:
      - (emma) この 部屋[へや] に 決[き]めたい んです が、最初[さいしょ] の 費用[ひよう] は いくら です か。: I'd like to take this room. How much is the initial cost?
      - (man) 家賃[やちん] が 五万円[ごまんえん] で、敷金[しききん] が 家賃[やちん] の 二[に]か月[げつ] 分[ぶん] です。礼金[れいきん] は 要[い]りません。: The rent is 50,000 yen, and the deposit is two months' rent. There is no key money.
      - (emma) じゃあ、最初[さいしょ] の 家賃[やちん] を 含[ふく]めて 十五万円[じゅうごまんえん] です ね。案外[あんがい] 安[やす]い です ね。: So 150,000 yen, including the first rent. That's less than I expected.
      - (man) ええ。ただし、保証人[ほしょうにん] が 必要[ひつよう] です。: Yes. However, you need a guarantor.
      - (emma) オーストラリア の 父[ちち] でも いい です か。: Would my father in Australia do?
      - (man) すみません、日本[にほん] に 住[す]んで いる 方[かた] で お願[ねが]いします。: I'm sorry, it has to be someone living in Japan.
      - (emma) では、会社[かいしゃ] の 課長[かちょう] に 頼[たの]んで みます。: Then I'll ask my section chief at work.
      - (man) はい。合鍵[あいかぎ] は 契約[けいやく] の 日[ひ] に お 渡[わた]し します。あ、それから、カーテン は ありません。: Good. We'll hand over the spare key on the day of the contract. Oh, and there are no curtains.
      - (emma) 要[い]りません。一日[いちにち] 中[じゅう] 富士山[ふじさん] を 眺[なが]める つもり です から。: I don't need any. I plan to gaze at Mount Fuji all day.
    questions:
      - ask: エマ さん は 最初[さいしょ] に 全部[ぜんぶ] で いくら 払[はら]います か。
        right: 十五万円[じゅうごまんえん]
        wrong:
          - 五万円[ごまんえん]
          - 十万円[じゅうまんえん]
          - 二十万円[にじゅうまんえん]
        evidence: 3
      - ask: エマ さん は この 後[あと]、何[なに] を します か。
        right: 課長[かちょう] に 保証人[ほしょうにん] を 頼[たの]む
        wrong:
          - 父[ちち] に 保証人[ほしょうにん] を 頼[たの]む
          - 店[みせ] で 合鍵[あいかぎ] を 作[つく]る
          - 部屋[へや] の カーテン を 買[か]う
        evidence: 7
checked: 開[あ]かない 一階[いっかい] 三階[さんがい] 四人[よにん] 十分[じゅっぷん] 一匹[いっぴき] 三分[さんぷん] 何[なん] 方[かた] 中[じゅう] 後[あと]
